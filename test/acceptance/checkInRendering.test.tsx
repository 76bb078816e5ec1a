import { screen } from "@testing-library/react-native";

import { chooseLevel } from "../checkInSteps";
import { openTab, pressButton, renderApp } from "../renderApp";

/** React gives a host element a new props object each time that its component renders. */
function getRenderedProps() {
  const options = { includeHiddenElements: true };
  return {
    pain: screen.getByLabelText("Belly pain: Severe", options).props,
    score: screen.getByLabelText(/About this score/, options).props,
    wellbeing: screen.getByLabelText("How do you feel overall?: Poor", options).props,
    stools: screen.getByLabelText("Increase: Bowel movements", options).props,
    note: screen.getByLabelText("Note", options).props,
    home: screen.getByText("Start with today", options).props,
  };
}

test.each([
  ["the tab", () => openTab("Check-in")],
  ["the editor", () => pressButton("Check in")],
])("in %s, one answer renders only its field and the score", async (_name, openForm) => {
  await renderApp();
  await openForm();
  const propsBefore = getRenderedProps();

  await chooseLevel("Belly pain", "Mild");

  const renderedNames = Object.entries(getRenderedProps())
    .filter(([name, props]) => props !== propsBefore[name])
    .map(([name]) => name);
  expect(renderedNames).toEqual(["pain", "score"]);
});
