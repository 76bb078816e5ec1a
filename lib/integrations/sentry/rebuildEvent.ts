import type { ErrorEvent, Exception, StackFrame } from "@sentry/react-native";

/** The name under which the source map of a release is uploaded. */
const BUNDLE_FILENAME = "app:///index.android.bundle";
const ERROR_CLASS_PATTERN = /^[A-Za-z]{0,40}(Error|Exception)$/;

/**
 * Sentry parses the lines of a multi-line message as frames too. So a frame keeps only a position
 * that the message does not contain, and the source map supplies the names.
 */
function rebuildFrames(frames: readonly StackFrame[], message: string): StackFrame[] {
  const positionsInMessage = new Set(
    [...message.matchAll(/(?=:(\d+):(\d+))/g)].map(
      ([, line, column]) => `${Number(line)}:${Number(column)}`,
    ),
  );
  return frames.flatMap(({ lineno, colno }) =>
    lineno === undefined || colno === undefined || positionsInMessage.has(`${lineno}:${colno}`)
      ? []
      : { filename: BUNDLE_FILENAME, lineno, colno, in_app: true },
  );
}

function rebuildException({ type = "", value = "", stacktrace, mechanism }: Exception): Exception {
  return {
    type: ERROR_CLASS_PATTERN.test(type) ? type : "Error",
    mechanism: { type: "generic", handled: mechanism?.handled ?? true },
    stacktrace: { frames: rebuildFrames(stacktrace?.frames ?? [], value) },
  };
}

/** A new event with the allowlisted fields of `event`, or null when it has no exception. */
export function rebuildEvent(event: ErrorEvent): ErrorEvent | null {
  const { event_id, timestamp, level, release, dist, environment, exception } = event;
  if (!exception?.values?.length) return null;
  return {
    type: undefined,
    platform: "javascript",
    ...(event_id && { event_id }),
    ...(timestamp && { timestamp }),
    ...(level && { level }),
    ...(release && { release }),
    ...(dist && { dist }),
    ...(environment && { environment }),
    exception: { values: exception.values.map(rebuildException) },
  };
}
