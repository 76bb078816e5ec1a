import type { PaperSize } from "@/lib/contracts/report";

// Lengths are CSS pixels. The print WebView runs no script, so page one is fitted by estimates,
// and the stylesheet is written from the same constants.

export const CONTENT_WIDTH = 696;
export const COLUMN_GAP = 24;
export const HALF_WIDTH = (CONTENT_WIDTH - COLUMN_GAP) / 2;
export const PAGE_MARGINS = { top: 56, bottom: 56 };
export const FONT_SIZE = 11.5;
export const LINE_HEIGHT = 16;
/** A section heading with the space above it. */
export const HEADING_HEIGHT = 34;
export const CELL_PADDING = { vertical: 3, right: 8 };

const PIXELS_PER_POINT = 96 / 72;

/** In em, from semibold Inter. It is wider than Roboto, which leaves room for a vendor's font. */
const CHARACTER_WIDTHS: [pattern: RegExp, widthEm: number][] = [
  [/[ \u00A0.,:;'’!ijlI·]/, 0.3],
  [/[frt1/()]/, 0.41],
  [/[acekszvxyJ]/, 0.58],
  [/[bdghnopquEFL]/, 0.62],
  [/[\d<>–µBPRSTZ]/, 0.66],
  [/[ACDGHKNOQUVXY]/, 0.77],
  [/[mw%жмфшщыю]/, 0.92],
  [/[а-я]/, 0.66],
];
const WIDE_CHARACTER_WIDTH_EM = 1.05;
/** A character outside the Basic Multilingual Plane is usually an emoji. */
const EMOJI_WIDTH_EM = 1.3;

export function getSideMargin(paperSize: PaperSize): number {
  return Math.floor((paperSize.width * PIXELS_PER_POINT - CONTENT_WIDTH) / 2);
}

export function getContentHeight(paperSize: PaperSize): number {
  return paperSize.height * PIXELS_PER_POINT - PAGE_MARGINS.top - PAGE_MARGINS.bottom;
}

function estimateCharacterWidth(character: string): number {
  if (character.length > 1) return EMOJI_WIDTH_EM;
  const entry = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character));
  return entry?.[1] ?? WIDE_CHARACTER_WIDTH_EM;
}

export function estimateWidth(text: string, fontSize = FONT_SIZE): number {
  return (
    [...text].reduce((sum, character) => sum + estimateCharacterWidth(character), 0) * fontSize
  );
}

/** The height of `text` when wrapped at `width`. It errs toward more lines. */
export function estimateHeight(text: string, width: number): number {
  let lineCount = 1;
  let usedWidth = 0;
  for (const word of text.split(/[ \t\r\n]+/)) {
    const wordWidth = estimateWidth(word);
    if (usedWidth > 0 && usedWidth + wordWidth > width) {
      lineCount += 1;
      usedWidth = 0;
    }
    const overflowLineCount = Math.floor(wordWidth / width);
    lineCount += overflowLineCount;
    usedWidth += wordWidth - overflowLineCount * width + estimateWidth(" ");
  }
  return lineCount * LINE_HEIGHT;
}
