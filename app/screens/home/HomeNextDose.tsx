import type { ReactElement } from "react";

export function HomeNextDose(): ReactElement | null {
  return null;
}
