import type { ReactElement } from "react";

export function OnboardingNotices(): ReactElement | null {
  return null;
}
