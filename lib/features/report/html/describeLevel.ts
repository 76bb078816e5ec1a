import type { reportPdf } from "@/lib/i18n/en/reportPdf";
import type { TextKey, Translate } from "@/lib/i18n/translate";

export type LeveledAnswer = keyof typeof reportPdf.levels;

/** The clinical word for an ordinal answer. The check-in schema bounds `level` to those listed. */
export function describeLevel(answer: LeveledAnswer, level: number, t: Translate): string {
  return t(`report.pdf.levels.${answer}.${level}` as TextKey);
}
