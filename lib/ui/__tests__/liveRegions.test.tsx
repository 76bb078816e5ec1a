import { render, screen } from "@testing-library/react-native";

import { Notice } from "../Notice";
import { Text } from "../Text";

test("a live Text sets the prop that Android reads", () => {
  render(<Text aria-live="polite">3</Text>);
  expect(screen.root).toHaveProp("accessibilityLiveRegion", "polite");
});

test("a critical Notice is exempt from view flattening, so its text stays inside it", async () => {
  render(<Notice tone="critical" message="Not saved" />);
  await screen.findByText("Not saved");
  expect(screen.root).toHaveProp("collapsable", false);
});
