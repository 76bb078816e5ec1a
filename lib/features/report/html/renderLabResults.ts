import { getCanonicalUnit } from "@/lib/domain/labs/labUnits";
import { listLabSeries } from "@/lib/domain/labs/listLabResults";
import { formatLabNumber, getLabTestName } from "@/lib/features/records/formatLabValue";
import { MISSING_VALUE } from "@/lib/i18n/format";
import { isInRange } from "@/lib/time/localDate";

import type { ReportModel } from "../buildReportModel";
import { html, isolateText, type Html } from "./html";
import { renderHeading, renderMuted, renderTable } from "./renderTable";

const DATE_COLUMN_SHARE = 14;

/** One row for each date, latest first, and one column for each test that has a result. */
export function renderLabResults({ source, t, formatDate }: ReportModel): Html | null {
  const labSeries = listLabSeries(
    source.labReports.filter(({ date }) => isInRange(date, source.range)),
  );
  if (labSeries.length === 0) return null;

  const dates = new Set(labSeries.flatMap(({ results }) => results.map(({ date }) => date)));
  const columns = [
    { label: t("report.pdf.date"), share: DATE_COLUMN_SHARE },
    ...labSeries.map(({ latest }) => ({
      label: `${isolateText(getLabTestName(latest, t))}, ${getCanonicalUnit(latest.test)}`,
      share: (100 - DATE_COLUMN_SHARE) / labSeries.length,
    })),
  ];
  const rows = [...dates]
    .sort()
    .reverse()
    .map((date) => [
      formatDate(date),
      ...labSeries.map(({ results }) => {
        const values = results.filter((result) => result.date === date).map(formatLabNumber);
        return values.length > 0 ? values.join("; ") : renderMuted(MISSING_VALUE);
      }),
    ]);
  return html`<section>
    ${renderHeading(t("report.pdf.labs.historyTitle"), t("report.pdf.labs.historyNote"))}
    ${renderTable(columns, rows)}
  </section>`;
}
