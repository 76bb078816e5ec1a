import * as Sentry from "@sentry/react-native";

import { createSentryCrashReporter } from "../createSentryCrashReporter";

// The real SDK builds each event. Only its transport is replaced, so no request is made.
const mockEnvelopes: string[] = [];
jest.mock("@sentry/react-native", () => {
  // Loading the SDK starts an interval, which would keep Jest running.
  jest.useFakeTimers();
  const sdk = jest.requireActual("@sentry/react-native");
  jest.useRealTimers();
  const transport = () => ({
    send: async (envelope: unknown) => mockEnvelopes.push(JSON.stringify(envelope)) && {},
    flush: async () => true,
  });
  // In a development bundle this integration asks Metro for source positions.
  const integrations = (defaults: { name: string }[]) =>
    defaults.filter(({ name }) => name !== "DebugSymbolicator");
  return { ...sdk, init: (options: object) => sdk.init({ ...options, transport, integrations }) };
});
jest.mock("expo-constants", () => ({
  expoConfig: { version: "1.2.0", android: { package: "app.ebbline", versionCode: 7 } },
}));

const DSN = "https://key@sentry.invalid/1";
const NOTE = "blood after lunch";
const MEDICINE_NAME = "Adalimumab";

async function sendError(error: unknown) {
  createSentryCrashReporter(DSN).reportError(error);
  await Sentry.flush();
  expect(mockEnvelopes).toHaveLength(1);
  const [, [[, event]]] = JSON.parse(mockEnvelopes[0]!);
  return { envelopeText: mockEnvelopes[0]!, event };
}

beforeEach(() => {
  mockEnvelopes.length = 0;
});

test("without a DSN, Sentry is not started", () => {
  const reporter = createSentryCrashReporter("");
  reporter.reportError(new Error("failure"));

  expect(reporter.isEnabled()).toBe(false);
  expect(Sentry.getClient()).toBeUndefined();
});

test("a note and a medicine name in the message, context and console reach no event", async () => {
  jest.spyOn(console, "log").mockImplementation(() => undefined);
  const reporter = createSentryCrashReporter(DSN);
  const text = `${MEDICINE_NAME}: ${NOTE}`;
  console.log(text);
  Sentry.setContext("checkIn", { text });
  Sentry.setExtra("text", text);
  Sentry.setTag("text", text);
  Sentry.setUser({ username: text });
  Sentry.addBreadcrumb({ message: text });

  reporter.reportError(new TypeError(text, { cause: new Error(text) }));
  await Sentry.flush();

  expect(mockEnvelopes).toEqual([expect.stringContaining("TypeError")]);
  expect(mockEnvelopes[0]).not.toContain(NOTE);
  expect(mockEnvelopes[0]).not.toContain(MEDICINE_NAME);
});

test.each([
  ["a thrown object", { note: NOTE, [MEDICINE_NAME]: 40 }],
  ["a thrown string", `${MEDICINE_NAME} ${NOTE}`],
  ["an error's name", Object.assign(new Error(), { name: MEDICINE_NAME })],
  [
    "a message line that resembles a frame",
    new Error(`Note:\n    at ${MEDICINE_NAME} (${NOTE}:90210:40)`),
  ],
])("text in %s is not sent", async (_source, error) => {
  const { envelopeText } = await sendError(error);

  expect(envelopeText).not.toMatch(new RegExp(`${NOTE}|${MEDICINE_NAME}|"lineno":90210`));
});

test("an event keeps the error class, the stack positions and the release", async () => {
  const { event } = await sendError(new RangeError("index=3"));

  expect(event).toMatchObject({ release: "app.ebbline@1.2.0+7", dist: "7" });
  expect(event.exception.values[0].type).toBe("RangeError");
  expect(event.exception.values[0].stacktrace.frames).toContainEqual({
    filename: "app:///index.android.bundle",
    lineno: expect.any(Number),
    colno: expect.any(Number),
    in_app: true,
  });
});

test("the native SDK, whose events cannot be filtered, is off", () => {
  createSentryCrashReporter(DSN);

  expect(Sentry.getClient()?.getOptions()).toMatchObject({ enableNative: false });
});
