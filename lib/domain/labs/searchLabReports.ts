import type { LabReport } from "@/lib/contracts/records";
import { compareChronologically } from "@/lib/time/localDate";

/** Ignores case and accents. */
export function toSearchKey(text: string): string {
  return text
    .normalize("NFKD")
    .replace(/[\u0300-\u036F]/g, "")
    .toLowerCase();
}

/** Keeps the first spelling of each tag. */
function removeDuplicateTags(tags: readonly string[]): string[] {
  const tagsByKey = new Map<string, string>();
  for (const tag of new Set(tags)) {
    if (!tagsByKey.has(toSearchKey(tag))) tagsByKey.set(toSearchKey(tag), tag);
  }
  return [...tagsByKey.values()];
}

/** Splits at commas and semicolons, their Arabic and CJK forms included, and before a hashtag. */
export function parseTags(text: string): string[] {
  const tags = text
    .split(/[,;،，、；\n]|(?:^|\s)#/)
    .map((tag) => tag.replace(/^#|\s+/g, " ").trim());
  return removeDuplicateTags(tags.filter((tag) => tag !== ""));
}

/** Newest first. Of two on one date, the one added later comes first. */
export function sortLabReports(labReports: readonly LabReport[]): LabReport[] {
  return [...labReports]
    .sort((first, second) => compareChronologically(first.date, second.date))
    .reverse();
}

/** Every tag in use, the most recently used first. */
export function listTags(labReports: readonly LabReport[]): string[] {
  return removeDuplicateTags(sortLabReports(labReports).flatMap(({ tags }) => tags));
}

/** The reports that have `tag` and whose text holds every word of `query`, newest first. */
export function searchLabReports(
  labReports: readonly LabReport[],
  { query, tag }: { query: string; tag: string | null },
  getSearchText: (labReport: LabReport) => string,
): LabReport[] {
  const words = toSearchKey(query).split(/[\s,]+/);
  const tagKey = tag === null ? null : toSearchKey(tag);
  return sortLabReports(labReports).filter((labReport) => {
    if (tagKey !== null && !labReport.tags.map(toSearchKey).includes(tagKey)) return false;
    const text = toSearchKey(getSearchText(labReport));
    return words.every((word) => text.includes(word));
  });
}
