import { createInstance } from "i18next";

import type { Role } from "@/lib/contracts/profile";

import { ENGLISH_TEXT } from "./englishText";

type BaseKey<Key> = Key extends `${infer Base}_${string}` ? Base : Key;
type KeyPaths<Tree> = {
  [Key in keyof Tree & (string | number)]: Tree[Key] extends string
    ? `${BaseKey<Key>}`
    : `${Key}.${KeyPaths<Tree[Key]>}`;
}[keyof Tree & (string | number)];

export type TextKey = KeyPaths<typeof ENGLISH_TEXT>;
export type Translate = (key: TextKey, values?: Record<string, string | number>) => string;

export const i18n = createInstance();
void i18n.init({
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  resources: { en: { translation: ENGLISH_TEXT } },
  // React Native draws text as it is. The report escapes its own HTML.
  interpolation: { escapeValue: false },
});

/** `role` is the i18next context, which selects the caregiver wording. */
export function createTranslate(role: Role): Translate {
  return (key, values) =>
    i18n.t(key, {
      context: role,
      replace: values ?? {},
      ...(typeof values?.count === "number" && { count: values.count }),
    });
}
