import type { ReactElement } from "react";

export function ReportSection(): ReactElement | null {
  return null;
}
