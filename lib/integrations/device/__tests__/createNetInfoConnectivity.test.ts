import { DeviceEventEmitter, NativeModules } from "react-native";

import { createNetInfoConnectivity } from "../createNetInfoConnectivity";

// NetInfo's own JavaScript runs over jest-expo's double of the native module.
const getCurrentState: jest.Mock = NativeModules.RNCNetInfo.getCurrentState;

beforeEach(() => {
  getCurrentState.mockResolvedValue({ type: "wifi", isConnected: true });
});

function emitState(type: string) {
  DeviceEventEmitter.emit("netInfo.networkStatusDidChange", { type, isConnected: type !== "none" });
}

test("it reads the system's state with no reachability request", async () => {
  const fetchSpy = jest.spyOn(globalThis, "fetch").mockRejectedValue(new Error("Unexpected fetch"));

  expect(await createNetInfoConnectivity().isOnline()).toBe(true);
  expect(fetchSpy).not.toHaveBeenCalled();
});

test("it reads a change that had no event", async () => {
  const connectivity = createNetInfoConnectivity();
  await connectivity.isOnline();
  getCurrentState.mockResolvedValueOnce({ type: "none", isConnected: false });

  expect(await connectivity.isOnline()).toBe(false);
});

test("a listener gets only the changes between online and offline", async () => {
  const connectivity = createNetInfoConnectivity();
  await connectivity.isOnline();
  const listener = jest.fn();
  const removeListener = connectivity.addChangeListener(listener);

  for (const type of ["cellular", "none", "none", "wifi"]) emitState(type);
  removeListener();

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
