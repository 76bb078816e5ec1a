const EXTENSION_SEPARATOR = /ext\.?|x|#|,|;/i;
const MIN_DIGIT_COUNT = 3;

/**
 * The digits to dial for a phone number as people write it, or null when it is not one. An
 * extension follows a comma, which the dialer treats as a pause.
 */
export function toDialString(text: string): string | null {
  const [mainPart = "", ...extensionParts] = text.split(EXTENSION_SEPARATOR);
  // "+44 (0)20 …" shows the trunk prefix that a caller from abroad leaves out.
  const withoutTrunkPrefix = mainPart.includes("+") ? mainPart.replace("(0)", "") : mainPart;
  const number = withoutTrunkPrefix.replace(/[\s\u200E\u202A-\u202C()./\u2010-\u2015-]/g, "");
  const extension = extensionParts.join("").trim();
  if (!/^\+?\d+$/.test(number) || number.length < MIN_DIGIT_COUNT) return null;
  if (!/^\d*$/.test(extension)) return null;
  return extension ? `${number},${extension}` : number;
}
