import type { ReactElement } from "react";

export function PrintOverlay(): ReactElement | null {
  return null;
}
