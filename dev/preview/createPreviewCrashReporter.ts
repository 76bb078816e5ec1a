import type { CrashReporter } from "@/lib/ports/CrashReporter";

export function createPreviewCrashReporter(): CrashReporter {
  return { isEnabled: () => false, reportError: (error) => console.info("Reported error:", error) };
}
