import { useContext, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import type { CardLanguage } from "@/lib/contracts/restroomCard";
import { runTransaction } from "@/lib/data/storage/runTransaction";
import { useAppDispatch, useDocument } from "@/lib/features/shell/storeHooks";
import { useServices } from "@/lib/features/shell/useServices";
import { CARD_NAMESPACE } from "@/lib/i18n/restroomCard/translateCard";
import { i18n } from "@/lib/i18n/translate";
import { RoleContext, useTranslate } from "@/lib/i18n/useTranslate";
import { useSnackbar } from "@/lib/ui/Snackbar";

import { buildRestroomCardModel, type RestroomCardModel } from "./buildRestroomCardModel";

type RestroomCard = RestroomCardModel & { chooseLanguage: (language: CardLanguage) => void };

const TRANSLATION_OPTIONS = { i18n };

/** Keeps the screen on while it is mounted. It needs no profile, and no working storage. */
export function useRestroomCard(): RestroomCard {
  const t = useTranslate();
  const { t: translateCardText } = useTranslation(CARD_NAMESPACE, TRANSLATION_OPTIONS);
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const { deviceInfo, screenWakeLock } = useServices();
  const role = useContext(RoleContext);
  const [chosenLanguage, setChosenLanguage] = useState(useDocument("restroomCard")?.language);

  useEffect(() => screenWakeLock.acquire(), [screenWakeLock]);

  function chooseLanguage(language: CardLanguage): void {
    setChosenLanguage(language);
    dispatch(
      runTransaction(
        (transaction) => transaction.updateDocument("restroomCard", () => ({ language })),
        {
          allowsMissingProfile: true,
        },
      ),
    ).catch(() => showSnackbar({ text: t("restroomCard.languageNotSaved") }));
  }

  const deviceLanguageTag = deviceInfo.getLocale().languageTag;
  const inputs = { chosenLanguage, deviceLanguageTag, role };
  return { ...buildRestroomCardModel(inputs, translateCardText), chooseLanguage };
}
