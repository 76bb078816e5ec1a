import { CARD_LANGUAGES, type CardLanguage } from "@/lib/contracts/restroomCard";

/** Android still reports `iw` and `in`, the withdrawn codes of Hebrew and Indonesian. */
const LANGUAGE_ALIASES: Record<string, CardLanguage> = { iw: "he", in: "id", no: "nb", nn: "nb" };

/** The card language for a BCP 47 tag such as `pt-BR`, if there is one. */
export function matchCardLanguage(languageTag: string): CardLanguage | undefined {
  const [code = "", scriptOrRegion = ""] = languageTag.split("-");
  if (code === "zh")
    return ["Hant", "TW", "HK", "MO"].includes(scriptOrRegion) ? "zh-Hant" : "zh-Hans";
  return LANGUAGE_ALIASES[code] ?? CARD_LANGUAGES.find((language) => language === code);
}
