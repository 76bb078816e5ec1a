import type { Role } from "@/lib/contracts/profile";
import { CARD_LANGUAGES, type CardLanguage } from "@/lib/contracts/restroomCard";
import { CARD_TEXT } from "@/lib/contracts/restroomCardText";

import { i18n } from "../translate";

const NAMESPACE = "card";

export type TranslatedCard = {
  language: CardLanguage;
  direction: "ltr" | "rtl";
  name: string;
  label: string;
  headline: string;
  body: string;
};

for (const language of CARD_LANGUAGES) {
  i18n.addResourceBundle(language, NAMESPACE, CARD_TEXT[language]);
}

/** The interface stays in English. Only the card has another language. */
export function translateCard(language: CardLanguage, role: Role): TranslatedCard {
  const translate = (key: string): string =>
    i18n.t(key, { lng: language, ns: NAMESPACE, context: role });
  return {
    language,
    direction: i18n.dir(language),
    name: translate("name"),
    label: translate("label"),
    headline: translate("headline"),
    body: translate("body"),
  };
}
