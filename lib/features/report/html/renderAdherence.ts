import { getTakenDate } from "@/lib/domain/doses/Dose";
import type { Treatment } from "@/lib/domain/report/listTreatments";
import { MISSING_VALUE } from "@/lib/i18n/format";
import { countDaysBetween } from "@/lib/time/localDate";

import type { ReportModel } from "../buildReportModel";
import { html, type Html, type HtmlContent } from "./html";
import { renderHeading, renderMuted, renderName, renderTable } from "./renderTable";

const MAX_LISTED_DOSE_COUNT = 8;

function listAdherenceRows(treatment: Treatment, { t, formatDate }: ReportModel): HtmlContent[][] {
  const { medication, adherence, doses } = treatment;
  const name = renderName(medication.name);
  const rows: HtmlContent[][] = [];
  if (adherence) {
    const { takenCount, skippedCount, missedCount, percent } = adherence;
    const lastNotTaken = doses.findLast(({ status }) => ["skipped", "missed"].includes(status));
    const meter = html`<span class="meter"><span style="width:${percent}%"></span></span>`;
    rows.push([
      name,
      takenCount,
      skippedCount,
      missedCount,
      html`${meter}<b>${percent}%</b>`,
      lastNotTaken ? formatDate(lastNotTaken.date) : MISSING_VALUE,
    ]);
  }
  const asNeededCount = doses.filter(
    ({ scheduleType, status }) => scheduleType === "asNeeded" && status === "taken",
  ).length;
  if (asNeededCount > 0) {
    const label = renderMuted(t("report.pdf.adherence.asNeeded"));
    rows.push([name, asNeededCount, MISSING_VALUE, MISSING_VALUE, label, MISSING_VALUE]);
  }
  return rows;
}

/** The latest dates on which a biologic was given, each with its distance from the due date. */
function renderBiologicDates({ medication, doses }: Treatment, model: ReportModel): Html | null {
  const { t, formatDate } = model;
  if (medication.class !== "biologic") return null;
  const dates = doses.flatMap(({ date, event, scheduleType }) => {
    if (scheduleType !== "interval" || event?.status !== "taken") return [];
    const takenDate = getTakenDate(event);
    const delayDays = countDaysBetween(date, takenDate);
    if (delayDays === 0) return formatDate(takenDate);
    return t(`report.pdf.adherence.${delayDays > 0 ? "late" : "early"}`, {
      date: formatDate(takenDate),
      days: t("common.dayCount", { count: Math.abs(delayDays) }),
    });
  });
  if (dates.length === 0) return null;
  const key = dates.length > MAX_LISTED_DOSE_COUNT ? "lastTakenOn" : "takenOn";
  const text = t(`report.pdf.adherence.${key}`, {
    dates: dates.slice(-MAX_LISTED_DOSE_COUNT).join(" · "),
  });
  return html`<p class="more">${renderName(medication.name)} ${renderMuted(text)}</p>`;
}

export function renderAdherence(model: ReportModel): Html | null {
  const { treatments, t } = model;
  const rows = treatments.flatMap((treatment) => listAdherenceRows(treatment, model));
  if (rows.length === 0) return null;
  const columns = [
    { label: t("report.pdf.treatment.medicine"), share: 30 },
    { label: t("report.pdf.adherence.taken"), share: 10 },
    { label: t("report.pdf.adherence.skipped"), share: 10 },
    { label: t("report.pdf.adherence.missed"), share: 10 },
    { label: t("report.pdf.adherence.percent"), share: 24 },
    { label: t("report.pdf.adherence.lastNotTaken"), share: 16 },
  ];
  return html`<section class="block">
    ${renderHeading(t("report.pdf.adherence.title"), t("report.pdf.adherence.note"))}
    ${renderTable(columns, rows)}
    ${treatments.map((treatment) => renderBiologicDates(treatment, model))}
  </section>`;
}
