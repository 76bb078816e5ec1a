import type { Report } from "@/lib/contracts/report";
import { formatDateRange } from "@/lib/i18n/format";

export function formatReportRange({ rangeStart, rangeEnd }: Report): string {
  return formatDateRange({ startDate: rangeStart, endDate: rangeEnd });
}
