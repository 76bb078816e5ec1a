import type { StorageSeed } from "@/dev/samples/seedStorage";
import type { PaperSize, Report } from "@/lib/contracts/report";
import { loadReportSource } from "@/lib/data/reports/loadReportSource";
import { LETTER_SIZE } from "@/lib/domain/report/getPaperSize";
import { REPORT_SECTIONS, type ReportRequest } from "@/lib/domain/report/ReportSource";
import { renderReportHtml } from "@/lib/features/report/html/renderReportHtml";
import { getTrailingRange } from "@/lib/time/localDate";

import { TODAY } from "./FakeClock";
import { createSeededServices, startStore } from "./startStore";

export const EXPIRED_TRIAL = { trialStart: "2026-01-01T08:00:00.000Z" };

/** The last 30 days with every section, unless `overrides` says otherwise. */
export function buildReportRequest(overrides: Partial<ReportRequest> = {}): ReportRequest {
  return { range: getTrailingRange(TODAY, 30), sections: REPORT_SECTIONS, ...overrides };
}

/** A report that used a free slot at 10:00 UTC on `date`. */
export function buildCountedReport(date: string): Report {
  return {
    id: `report-${date}`,
    createdAt: `${date}T10:00:00.000Z`,
    rangeStart: date,
    rangeEnd: date,
    filePath: `reports/${date}.pdf`,
    countedFree: true,
  };
}

/** Stores `seed` and reads it back as a report does. */
export async function loadSeededSource(seed: StorageSeed, overrides: Partial<ReportRequest> = {}) {
  const store = await startStore(await createSeededServices(seed));
  return store.dispatch(loadReportSource(buildReportRequest(overrides)));
}

export async function renderSeededReport(
  seed: StorageSeed,
  overrides: Partial<ReportRequest> = {},
  paperSize: PaperSize = LETTER_SIZE,
) {
  return renderReportHtml(await loadSeededSource(seed, overrides), paperSize);
}

/** The report's text, with one space between any two elements. */
export async function readReport(seed: StorageSeed, request: Partial<ReportRequest> = {}) {
  const html = await renderSeededReport(seed, request);
  const body = html.slice(html.indexOf("<body>"));
  return body.replace(/(<[^>]*>|\s)+/g, " ").replaceAll("&lt;", "<");
}
