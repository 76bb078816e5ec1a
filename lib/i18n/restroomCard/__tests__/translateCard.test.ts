import { CARD_LANGUAGES } from "@/lib/contracts/restroomCard";
import { CARD_TEXT } from "@/lib/contracts/restroomCardText";

import { i18n } from "../../translate";
import { matchCardLanguage } from "../matchCardLanguage";
import { CARD_NAMESPACE, translateCard } from "../translateCard";

const t = i18n.getFixedT(null, CARD_NAMESPACE);

test("there are at least 20 languages, each with its own name", () => {
  const names = CARD_LANGUAGES.map((language) => translateCard(language, "patient", t).name);

  expect(new Set(names).size).toBe(CARD_LANGUAGES.length);
  expect(names.length).toBeGreaterThanOrEqual(20);
});

test.each(CARD_LANGUAGES.filter((language) => language !== "en"))(
  "%s has every card string in both wordings, with no English fallback",
  (language) => {
    const strings = (["patient", "caregiver"] as const).flatMap((role) => {
      const { label, headline, body } = translateCard(language, role, t);
      return [label, headline, body];
    });

    const { en } = CARD_TEXT;
    const fallbacks = ["", "label", "headline", "body", ...Object.values(en)];
    expect(strings.filter((text) => fallbacks.includes(text))).toEqual([]);
    // The label is the same in both wordings.
    expect(new Set(strings).size).toBe(5);
  },
);

test("Hebrew, Arabic and Persian are right-to-left", () => {
  const isRightToLeft = (language: (typeof CARD_LANGUAGES)[number]) =>
    translateCard(language, "patient", t).direction === "rtl";

  expect(CARD_LANGUAGES.filter(isRightToLeft)).toEqual(["he", "ar", "fa"]);
});

test.each([
  ["pt-BR", "pt"],
  ["zh-CN", "zh-Hans"],
  ["zh-Hans-HK", "zh-Hans"],
  ["zh-TW", "zh-Hant"],
  ["zh-Hant-TW", "zh-Hant"],
  ["iw-IL", "he"],
  ["no-NO", "nb"],
  ["sw-KE", undefined],
])("a phone set to %s matches %s", (languageTag, language) => {
  expect(matchCardLanguage(languageTag)).toBe(language);
});
