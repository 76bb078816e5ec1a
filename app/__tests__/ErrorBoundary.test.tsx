import { fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { FakeCrashReporter } from "@/test/FakeCrashReporter";

import { ErrorBoundary } from "../ErrorBoundary";

function renderFailingChild() {
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  const child = { isFailing: true };
  const crashReporter = new FakeCrashReporter();
  function FailingChild() {
    if (child.isFailing) throw new Error("Render failed");
    return <Text>Recovered</Text>;
  }
  render(
    <ErrorBoundary crashReporter={crashReporter}>
      <FailingChild />
    </ErrorBoundary>,
  );
  return { child, crashReporter };
}

test("a render error is reported", () => {
  expect(renderFailingChild().crashReporter.errors).toMatchObject([{ message: "Render failed" }]);
});

test("Try again renders the app again", () => {
  renderFailingChild().child.isFailing = false;
  fireEvent.press(screen.getByRole("button", { name: "Try again" }));

  expect(screen.getByText("Recovered")).toBeVisible();
});
