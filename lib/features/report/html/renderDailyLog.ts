import type { CheckIn } from "@/lib/contracts/checkIn";
import type { LoggedDay } from "@/lib/domain/report/listLoggedDays";
import { hasSection } from "@/lib/domain/report/ReportSource";
import { getScoreBand } from "@/lib/domain/scoring/scoreBands";
import { formatWeekday, MISSING_VALUE } from "@/lib/i18n/format";
import { addDays } from "@/lib/time/localDate";

import type { ReportModel } from "../buildReportModel";
import { describeDates } from "../describeFigures";
import { describeLevel, type LeveledAnswer } from "./describeLevel";
import { html, type Html, type HtmlContent } from "./html";
import { listFindings } from "./renderSymptoms";
import {
  renderHeading,
  renderMuted,
  renderRow,
  renderTable,
  renderTableHead,
  type Column,
} from "./renderTable";

function listColumns({ scoreType, t }: ReportModel): Column[] {
  return [
    { label: t("report.pdf.date"), share: 14 },
    { label: scoreType, share: 11.5 },
    { label: t("report.pdf.dailyLog.wellbeing"), share: 9 },
    { label: t("report.pdf.dailyLog.pain"), share: 8.5 },
    { label: t("report.pdf.dailyLog.stools"), share: 6 },
    { label: t("report.pdf.dailyLog.liquidStools"), share: 6 },
    { label: t("report.pdf.dailyLog.nightStools"), share: 5.5 },
    { label: t("report.pdf.dailyLog.urgency"), share: 10.5 },
    { label: t("report.pdf.dailyLog.blood"), share: 11 },
    ...(scoreType === "HBI" ? [{ label: t("report.pdf.dailyLog.mass"), share: 12 }] : []),
    { label: t("report.pdf.dailyLog.energy"), share: 6 },
  ];
}

/** Level 0 is gray and levels from 2 are bold, so that bad days stand out in a long table. */
function renderLevel(answer: LeveledAnswer, level: number, { t }: ReportModel): HtmlContent {
  const text = describeLevel(answer, level, t);
  if (level === 0) return renderMuted(text);
  return level === 1 ? text : html`<b>${text}</b>`;
}

function renderScore(checkIn: CheckIn, { scoreType, t }: ReportModel): Html {
  const label =
    checkIn.scoreType === scoreType
      ? t(`common.bands.${getScoreBand(checkIn)}`).toLowerCase()
      : checkIn.scoreType;
  return html`<b>${checkIn.score}</b> ${label}`;
}

function renderMass({ abdominalMass }: CheckIn, model: ReportModel): HtmlContent {
  return abdominalMass === undefined
    ? renderMuted(model.t("report.pdf.symptoms.massNotAssessed"))
    : renderLevel("abdominalMass", abdominalMass, model);
}

function listCells({ date, checkIn, stoolLog }: LoggedDay, model: ReportModel): HtmlContent[] {
  const { scoreType, t, formatDate } = model;
  const stools = checkIn ?? stoolLog;
  // These details are optional in the stool log, so a 0 there is not an answer of "none".
  const renderStoolDetail = (answer: "urgency" | "blood"): HtmlContent =>
    stools && (checkIn || stools[answer] > 0) ? renderLevel(answer, stools[answer], model) : null;
  const getStoolCount = (answer: "liquidStools" | "nightStools"): HtmlContent =>
    checkIn ? checkIn[answer] : stoolLog?.[answer] || null;
  const cells = [
    `${formatWeekday(date).slice(0, 3)} ${formatDate(date)}`,
    checkIn ? renderScore(checkIn, model) : renderMuted(t("report.pdf.dailyLog.stoolLogOnly")),
    checkIn && renderLevel("wellbeing", checkIn.wellbeing, model),
    checkIn && renderLevel("pain", checkIn.pain, model),
    stools?.stools,
    getStoolCount("liquidStools"),
    getStoolCount("nightStools"),
    renderStoolDetail("urgency"),
    renderStoolDetail("blood"),
    ...(scoreType === "HBI" ? [checkIn && renderMass(checkIn, model)] : []),
    checkIn?.energy,
  ];
  return cells.map((cell) => cell ?? renderMuted(MISSING_VALUE));
}

function renderNote(note: string): Html {
  return html`<bdi class="note">${note}</bdi>`;
}

/** Warning signs, findings, a stool log that shows more than the check-in, and the note. */
function listRemarks(day: LoggedDay, { source, t }: ReportModel): HtmlContent[] {
  const { checkIn, stoolLog, warningSigns } = day;
  const remarks: HtmlContent[] = [];
  if (warningSigns.length > 0) {
    remarks.push(html`<span class="critical">× ${t("report.pdf.score.warningSign")}</span>`);
  }
  if (!checkIn) return remarks;
  remarks.push(...listFindings(checkIn).map((finding) => t(`report.pdf.findings.${finding}`)));
  if (stoolLog && (stoolLog.stools > checkIn.stools || stoolLog.blood > checkIn.blood)) {
    const values = { count: stoolLog.stools, blood: describeLevel("blood", stoolLog.blood, t) };
    remarks.push(
      t(`report.pdf.dailyLog.${stoolLog.blood > 0 ? "bloodyStoolLog" : "stoolLog"}`, values),
    );
  }
  if (checkIn.note && hasSection(source, "notes")) {
    remarks.push([renderMuted(t("report.pdf.dailyLog.noteLabel")), " ", renderNote(checkIn.note)]);
  }
  return remarks;
}

function renderWideRow(content: HtmlContent, columnCount: number): Html {
  // prettier-ignore
  return html`<tr><td></td><td colspan="${columnCount - 1}">${content}</td></tr>`;
}

export function renderDailyLog(model: ReportModel): Html | null {
  const { loggedDays, t } = model;
  if (loggedDays.length === 0) return null;
  const columns = listColumns(model);

  const rowGroups = loggedDays.flatMap((day, index) => {
    const remarks = listRemarks(day, model).map((remark, order) => [order > 0 && " · ", remark]);
    const dayRows = [
      renderRow(listCells(day, model)),
      remarks.length > 0 && renderWideRow(remarks, columns.length),
    ];
    const previousDate = loggedDays[index - 1]?.date;
    const gap = { startDate: addDays(previousDate ?? day.date, 1), endDate: addDays(day.date, -1) };
    if (gap.startDate > gap.endDate) return [dayRows];
    const gapText = t("report.pdf.dailyLog.gap", { dates: describeDates(gap, model) });
    return [renderWideRow(renderMuted(gapText), columns.length), dayRows];
  });
  // prettier-ignore
  const bodies = rowGroups.reverse().map((rows) => html`<tbody>${rows}</tbody>`);
  return html`<section>
    ${renderHeading(t("report.pdf.dailyLog.title"), t("report.pdf.dailyLog.note"))}
    <table class="log">
      ${renderTableHead(columns)} ${bodies}
    </table>
  </section>`;
}

/** The notes on their own, for a report without the daily log. */
export function renderNotes({ checkIns, t, formatDate }: ReportModel): Html | null {
  const rows = checkIns.flatMap(({ date, note }) =>
    note ? [[formatDate(date), renderNote(note)]] : [],
  );
  if (rows.length === 0) return null;
  return html`<section>
    ${renderHeading(t("report.pdf.dailyLog.notesTitle"), t("report.pdf.dailyLog.note"))}
    ${renderTable([{ share: 14 }, { share: 86 }], rows.reverse())}
  </section>`;
}
