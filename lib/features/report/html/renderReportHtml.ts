import type { PaperSize } from "@/lib/contracts/report";
import {
  hasSection,
  type ReportSection,
  type ReportSource,
} from "@/lib/domain/report/ReportSource";
import { formatDateRange, formatFullDate } from "@/lib/i18n/format";

import { buildReportModel, type ReportModel } from "../buildReportModel";
import { html, isolateText, type Html } from "./html";
import { renderAdherence } from "./renderAdherence";
import { renderBetweenDoses } from "./renderBetweenDoses";
import { renderDailyLog, renderNotes } from "./renderDailyLog";
import { renderLabResults } from "./renderLabResults";
import { renderMedicationChanges } from "./renderMedications";
import { renderStyles } from "./renderStyles";
import { getReportTitle, renderSummaryPage } from "./renderSummaryPage";
import { renderCustomSymptoms, renderSymptoms } from "./renderSymptoms";
import { renderWearables } from "./renderWearables";

type SectionRenderer = (model: ReportModel) => Html | Html[] | null;

/** The sections after page one, in print order. A section without data renders nothing. */
const SECTION_RENDERERS: [ReportSection, SectionRenderer][] = [
  ["symptoms", renderSymptoms],
  ["customSymptoms", renderCustomSymptoms],
  ["medications", renderMedicationChanges],
  ["adherence", renderAdherence],
  ["betweenDoses", renderBetweenDoses],
  ["wearables", renderWearables],
  ["labs", renderLabResults],
  ["dailyLog", renderDailyLog],
  ["notes", (model) => (hasSection(model.source, "dailyLog") ? null : renderNotes(model))],
];

/** The document needs no resource, so the print WebView is allowed to fetch none. */
const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'";

/** The whole report as a static HTML document. */
export function renderReportHtml(source: ReportSource, paperSize: PaperSize): string {
  const model = buildReportModel(source);
  const { t } = model;
  const { page, continuations } = renderSummaryPage(model, paperSize);
  const sections = SECTION_RENDERERS.filter(([section]) => hasSection(source, section)).flatMap(
    ([, renderSection]) => renderSection(model),
  );
  const details = [...continuations, ...sections].filter((section) => section !== null);

  const title = `${getReportTitle(model)} · ${formatDateRange(source.range)}`;
  const { careeName } = source.profile;
  const styles = renderStyles(paperSize, {
    header: careeName ? `${title} · ${isolateText(careeName)}` : title,
    footer: t("report.pdf.footer", { date: formatFullDate(source.today) }),
    page: t("report.pdf.page"),
    pageOf: t("report.pdf.pageOf"),
  });
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
        <title>${title}</title>
        ${styles}
      </head>
      <body>
        ${page} ${details.length > 0 && html`<div class="details">${details}</div>`}
      </body>
    </html>`.markup;
}
