import type { Appearance } from "@/lib/contracts/profile";

export type SystemUi = {
  /** Themes what Android draws for the app: dialogs, pickers and the navigation bar. */
  setTheme(theme: Appearance["theme"]): void;
  /** `defaultTimeoutMs`, or longer when TalkBack or the "Time to take action" setting asks for it. */
  getMessageTimeoutMs(defaultTimeoutMs: number): Promise<number>;
};
