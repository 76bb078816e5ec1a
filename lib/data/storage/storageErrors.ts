/** A stored value could not be read or failed validation. It is left as it is. */
export class UnreadableDataError extends Error {
  constructor(
    readonly key: string,
    cause: unknown,
  ) {
    super(`Stored value is unreadable: key=${key}`, { cause });
    this.name = "UnreadableDataError";
  }
}

export class ValueTooLargeError extends Error {
  constructor(key: string, byteCount: number, maxByteCount: number) {
    super(`Value is too large: key=${key}, byteCount=${byteCount}, maxByteCount=${maxByteCount}`);
    this.name = "ValueTooLargeError";
  }
}

/** The storage status or a missing profile rules out writes, for example after Delete All Data. */
export class WriteRefusedError extends Error {
  constructor(reason: string) {
    super(`Write refused: ${reason}`);
    this.name = "WriteRefusedError";
  }
}
