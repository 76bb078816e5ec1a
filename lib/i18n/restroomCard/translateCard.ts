import type { TFunction } from "i18next";

import type { Role } from "@/lib/contracts/profile";
import { CARD_LANGUAGES, type CardLanguage } from "@/lib/contracts/restroomCard";
import { CARD_TEXT } from "@/lib/contracts/restroomCardText";

import { i18n } from "../translate";

export const CARD_NAMESPACE = "card";

export type TranslatedCard = {
  language: CardLanguage;
  direction: "ltr" | "rtl";
  name: string;
  label: string;
  headline: string;
  body: string;
};

for (const language of CARD_LANGUAGES) {
  i18n.addResourceBundle(language, CARD_NAMESPACE, CARD_TEXT[language]);
}

/** `t` is bound to `CARD_NAMESPACE`. The interface stays in English, so each call names its language. */
export function translateCard(language: CardLanguage, role: Role, t: TFunction): TranslatedCard {
  const translate = (key: string): string => t(key, { lng: language, context: role });
  return {
    language,
    direction: i18n.dir(language),
    name: translate("name"),
    label: translate("label"),
    headline: translate("headline"),
    body: translate("body"),
  };
}
