import type { PaperSize } from "@/lib/contracts/report";

export const LETTER_SIZE: PaperSize = { width: 612, height: 792 };
export const A4_SIZE: PaperSize = { width: 595, height: 842 };

/** The regions to which the Unicode CLDR assigns US Letter. */
const LETTER_REGION_CODES = "BZ CA CL CO CR GT MX NI PA PH PR SV US VE".split(" ");

export function getPaperSize(regionCode: string | null): PaperSize {
  return regionCode !== null && LETTER_REGION_CODES.includes(regionCode) ? LETTER_SIZE : A4_SIZE;
}
