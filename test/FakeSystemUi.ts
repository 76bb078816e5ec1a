import type { Appearance } from "@/lib/contracts/profile";
import type { SystemUi } from "@/lib/ports/SystemUi";

export class FakeSystemUi implements SystemUi {
  theme: Appearance["theme"] = "system";

  setTheme(theme: Appearance["theme"]): void {
    this.theme = theme;
  }

  async getMessageTimeoutMs(defaultTimeoutMs: number): Promise<number> {
    return defaultTimeoutMs;
  }
}
