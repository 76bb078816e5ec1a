import type { ReactElement } from "react";

export function ClinicSection(): ReactElement | null {
  return null;
}
