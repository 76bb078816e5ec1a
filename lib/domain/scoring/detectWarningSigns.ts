import type { CheckInAnswers, StoolEntry } from "@/lib/contracts/checkIn";

import { summarizeStoolEntries } from "./summarizeStoolEntries";

export type WarningSign =
  | "frequentBloodyStools"
  | "heavyBleeding"
  | "severePain"
  | "tenderMass"
  | "abscess"
  | "newFistula"
  | "uveitis";

const FREQUENT_STOOL_COUNT = 6;
const HIGHEST_SEVERITY = 3;

/**
 * The warning signs of one day, from its check-in, its stool entries, or both. The indices can
 * hide these: severe pain alone is HBI 3, which is in the remission band.
 */
export function detectWarningSigns(
  answers: CheckInAnswers | undefined,
  stoolEntries: readonly StoolEntry[],
): WarningSign[] {
  const logged = summarizeStoolEntries(stoolEntries);
  const stools = Math.max(answers?.stools ?? 0, logged.stools);
  const blood = Math.max(answers?.blood ?? 0, logged.blood);
  const findings: string[] = answers ? [...answers.complications, ...answers.extraIntestinal] : [];

  const signs: WarningSign[] = [];
  if (stools >= FREQUENT_STOOL_COUNT && blood > 0) signs.push("frequentBloodyStools");
  if (blood === HIGHEST_SEVERITY) signs.push("heavyBleeding");
  if (answers?.pain === HIGHEST_SEVERITY) signs.push("severePain");
  if (answers?.abdominalMass === HIGHEST_SEVERITY) signs.push("tenderMass");
  if (findings.includes("abscess")) signs.push("abscess");
  if (findings.includes("newFistula")) signs.push("newFistula");
  if (findings.includes("uveitis")) signs.push("uveitis");
  return signs;
}
