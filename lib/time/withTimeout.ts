export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`Operation did not settle within timeoutMs=${timeoutMs}`);
    this.name = "TimeoutError";
  }
}

/** Rejects with `TimeoutError` after `timeoutMs`. The operation itself is not aborted. */
export async function withTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(new TimeoutError(timeoutMs)), timeoutMs);
  });
  try {
    return await Promise.race([operation, timeout]);
  } finally {
    clearTimeout(timer);
  }
}
