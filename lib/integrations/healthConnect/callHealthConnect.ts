import { HealthPermissionError } from "@/lib/ports/HealthData";
import { withTimeout } from "@/lib/time/withTimeout";

const CALL_TIMEOUT_MS = 30_000;

function isPermissionRejection(error: unknown): boolean {
  return error instanceof Error && "code" in error && error.code === "PERMISSION_ERROR";
}

/** Bounds one native call, because a call that hangs would block every later import. */
export async function callHealthConnect<Result>(nativeCall: Promise<Result>): Promise<Result> {
  try {
    return await withTimeout(nativeCall, CALL_TIMEOUT_MS);
  } catch (error) {
    throw isPermissionRejection(error) ? new HealthPermissionError(error) : error;
  }
}
