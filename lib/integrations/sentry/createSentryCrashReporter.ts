import type { CrashReporter } from "@/lib/ports/CrashReporter";

export function createSentryCrashReporter(): CrashReporter {
  return { reportError: () => undefined };
}
