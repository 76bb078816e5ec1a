import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { Button } from "../Button";
import { SnackbarProvider, useSnackbar } from "../Snackbar";

const TIMEOUT_MS = 30_000;

function ShowButton() {
  const showSnackbar = useSnackbar();
  return <Button label="Show" onPress={() => showSnackbar({ text: "Saved" })} />;
}

function showMessage() {
  fireEvent.press(screen.getByRole("button", { name: "Show" }));
}

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

beforeEach(() => {
  jest.useFakeTimers();
  render(
    <SnackbarProvider getTimeoutMs={async () => TIMEOUT_MS}>
      <ShowButton />
    </SnackbarProvider>,
  );
});

afterEach(() => jest.useRealTimers());

test("a message stays for exactly the timeout that the system recommends", async () => {
  showMessage();
  await advanceTime(TIMEOUT_MS - 1);
  expect(screen.getByText("Saved")).toBeOnTheScreen();
  await advanceTime(1);
  expect(screen.queryByText("Saved")).toBeNull();
});

test("the timeout of a replaced message does not hide the new one", async () => {
  showMessage();
  await advanceTime(TIMEOUT_MS - 1);
  showMessage();
  await advanceTime(1);
  expect(screen.getByText("Saved")).toBeOnTheScreen();
});
