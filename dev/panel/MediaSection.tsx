import type { ReactElement } from "react";

export function MediaSection(): ReactElement | null {
  return null;
}
