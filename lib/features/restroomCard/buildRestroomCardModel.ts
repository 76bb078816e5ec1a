import type { TFunction } from "i18next";

import type { Role } from "@/lib/contracts/profile";
import { CARD_LANGUAGES, type CardLanguage } from "@/lib/contracts/restroomCard";
import { matchCardLanguage } from "@/lib/i18n/restroomCard/matchCardLanguage";
import { translateCard, type TranslatedCard } from "@/lib/i18n/restroomCard/translateCard";

export type RestroomCardModel = {
  card: TranslatedCard;
  /** The same card in the user's own language. Null when that is the chosen one. */
  ownCard: TranslatedCard | null;
  /** The user's own language comes first. */
  languages: CardLanguage[];
};

type Inputs = { chosenLanguage: string | undefined; deviceLanguageTag: string; role: Role };

export function buildRestroomCardModel(
  { chosenLanguage, deviceLanguageTag, role }: Inputs,
  t: TFunction,
): RestroomCardModel {
  const ownLanguage = matchCardLanguage(deviceLanguageTag) ?? "en";
  const language = CARD_LANGUAGES.find((tag) => tag === chosenLanguage) ?? ownLanguage;
  return {
    card: translateCard(language, role, t),
    ownCard: language === ownLanguage ? null : translateCard(ownLanguage, role, t),
    languages: [...new Set([ownLanguage, ...CARD_LANGUAGES])],
  };
}
