import type { CrashReporter } from "@/lib/ports/CrashReporter";

export function createPreviewCrashReporter(): CrashReporter {
  return { reportError: (error) => console.info("Reported error:", error) };
}
