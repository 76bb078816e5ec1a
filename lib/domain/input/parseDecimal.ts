export type ParsedDecimal =
  { status: "valid"; value: number } | { status: "ambiguous" } | { status: "invalid" };

const AMBIGUOUS_PATTERN = /^0*[1-9]\d*[.,]\d{3}$/;
const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** Groups of three digits, then an optional fraction whose separator differs from the groups'. */
const GROUPED_PATTERN = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

/** Turns full-width characters and no-break spaces into ASCII, but not `²`, which NFKC makes `2`. */
function normalizeText(text: string): string {
  return text.replace(/[\uFF0C-\uFF19\s]/g, (character) => character.normalize("NFKC")).trim();
}

function toParsedDecimal(decimalText: string): ParsedDecimal {
  const value = Number(decimalText);
  return Number.isFinite(value) ? { status: "valid", value } : { status: "invalid" };
}

/**
 * Parses a non-negative number with a point or a comma as its decimal separator. One separator
 * before exactly three digits, after a non-zero integer part, is ambiguous: `1,200` is 1200 or 1.2.
 */
export function parseDecimal(text: string): ParsedDecimal {
  const normalizedText = normalizeText(text);
  if (AMBIGUOUS_PATTERN.test(normalizedText)) return { status: "ambiguous" };
  if (DECIMAL_PATTERN.test(normalizedText))
    return toParsedDecimal(normalizedText.replace(",", "."));

  const [, groupedInteger, , fraction = "0"] = GROUPED_PATTERN.exec(normalizedText) ?? [];
  if (!groupedInteger) return { status: "invalid" };
  return toParsedDecimal(`${groupedInteger.replace(/\D/g, "")}.${fraction}`);
}

/** Both readings of an ambiguous `text`, each written so that `parseDecimal` accepts it. */
export function getAmbiguousReadings(text: string): { integer: string; decimal: string } {
  const normalizedText = normalizeText(text);
  return {
    integer: String(Number(normalizedText.replace(/[.,]/, ""))),
    decimal: toDecimalText(Number(normalizedText.replace(",", "."))),
  };
}

/** The text for an input field. A trailing zero keeps a value such as 1.125 unambiguous. */
export function toDecimalText(value: number): string {
  const text = String(value);
  return AMBIGUOUS_PATTERN.test(text) ? `${text}0` : text;
}
