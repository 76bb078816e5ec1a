import type { ReactElement } from "react";

export function WearableSection(): ReactElement | null {
  return null;
}
