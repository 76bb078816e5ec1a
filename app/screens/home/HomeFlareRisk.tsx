import type { ReactElement } from "react";

export function HomeFlareRisk(): ReactElement | null {
  return null;
}
