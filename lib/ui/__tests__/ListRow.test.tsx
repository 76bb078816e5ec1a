import { render, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { IconTile } from "../IconTile";
import { ListRow } from "../ListRow";

test.each([
  [1.5, 1],
  [2, 0],
])("at fontScale=%d a row has %d icon tiles", async (fontScale, expectedCount) => {
  Dimensions.set({ window: { width: 360, height: 640, scale: 3, fontScale } });
  render(<ListRow icon="calendar" title="Gastroenterologist" />);
  await screen.findByText("Gastroenterologist");
  expect(screen.UNSAFE_queryAllByType(IconTile)).toHaveLength(expectedCount);
});
