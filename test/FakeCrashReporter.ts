import type { CrashReporter } from "@/lib/ports/CrashReporter";

export class FakeCrashReporter implements CrashReporter {
  readonly errors: unknown[] = [];

  isEnabled(): boolean {
    return false;
  }

  reportError(error: unknown): void {
    this.errors.push(error);
  }
}
