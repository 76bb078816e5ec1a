import { screen } from "@testing-library/react-native";

import { buildCheckIn } from "../checkInBuilders";
import { chooseLevel, readStoredCheckIns } from "../checkInSteps";
import { enterText, openTab, pressButton, renderApp } from "../renderApp";

const STRESS = { id: "stress", name: "Stress", type: "scale", archived: false, order: 0 };
const DAIRY = { id: "dairy", name: "Ate dairy", type: "bool", archived: false, order: 1 };

async function openSymptomList(seed = {}) {
  const app = await renderApp(seed);
  await openTab("Check-in");
  await pressButton(/Symptoms and triggers/);
  return app;
}

function listQuestionNames() {
  return screen
    .queryAllByRole("heading", { name: /Stress|Ate dairy|Worry/ })
    .map(({ props }) => props.children);
}

test("a new yes/no symptom is asked about and stored", async () => {
  const { services } = await openSymptomList();
  await pressButton("Add a symptom");
  await enterText("Name", "  Spicy   food ");
  await chooseLevel("Answer", "Yes or no");
  await pressButton("Save");
  await pressButton("Back");
  await chooseLevel("Spicy food", "Yes");
  await pressButton("Save");

  expect(await readStoredCheckIns(services)).toMatchObject([{ customValues: [{ value: 1 }] }]);
});

test("an unanswered symptom stores no value", async () => {
  const { services } = await renderApp({ customSymptoms: [STRESS, DAIRY] });
  await pressButton("Check in");
  await pressButton("Save");

  expect(await readStoredCheckIns(services)).toMatchObject([{ customValues: [] }]);
});

test("a name that differs only in case is rejected", async () => {
  await openSymptomList({ customSymptoms: [STRESS] });
  await pressButton("Add a symptom");
  await enterText("Name", "stress");
  await pressButton("Save");

  expect(screen.getByText("“Stress” is already in the list.")).toBeVisible();
});

test("a renamed symptom has its new name in the form", async () => {
  await openSymptomList({ customSymptoms: [STRESS] });
  await pressButton(/^Stress/);
  await enterText("Name", "Worry");
  await pressButton("Save");
  await pressButton("Back");

  expect(listQuestionNames()).toEqual(["Worry"]);
});

test("the form follows the chosen order", async () => {
  await openSymptomList({ customSymptoms: [STRESS, DAIRY] });
  await pressButton("Move up: Ate dairy");
  await pressButton("Back");

  expect(listQuestionNames()).toEqual(["Ate dairy", "Stress"]);
});

test("archiving a symptom keeps the answers that it has", async () => {
  const customValues = [{ symptomId: "stress", value: 7 }];
  const { services } = await openSymptomList({
    customSymptoms: [STRESS],
    checkIns: [buildCheckIn({ customValues })],
  });
  await pressButton(/^Stress/);
  await pressButton("Archive");
  await pressButton("Back");
  expect(listQuestionNames()).toEqual([]);
  await pressButton("Save");

  expect(await readStoredCheckIns(services)).toMatchObject([{ customValues }]);
});

test("a restored symptom is asked about again", async () => {
  await openSymptomList({ customSymptoms: [{ ...STRESS, archived: true }] });
  await pressButton("Restore Stress");
  await pressButton("Back");

  expect(listQuestionNames()).toEqual(["Stress"]);
});
