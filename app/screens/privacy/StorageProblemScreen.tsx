import type { ReactElement } from "react";

export function StorageProblemScreen(): ReactElement | null {
  return null;
}
