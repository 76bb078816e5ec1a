import type { ReactElement } from "react";

export function HomeTip(): ReactElement | null {
  return null;
}
