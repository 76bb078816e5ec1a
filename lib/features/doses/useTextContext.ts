import type { DoseClock } from "@/lib/domain/doses/buildMedicationStates";
import { useAppSelector } from "@/lib/features/shell/storeHooks";
import { useTimeFormatter } from "@/lib/features/shell/useTimeFormatter";
import type { Translate } from "@/lib/i18n/translate";
import { useTranslate } from "@/lib/i18n/useTranslate";
import type { LocalTime } from "@/lib/time/zonedTime";

/** What a pure function needs to describe a dose or a schedule. */
export type TextContext = DoseClock & { t: Translate; formatTime: (time: LocalTime) => string };

export function useTextContext(): TextContext {
  const clock = useAppSelector((state) => state.clock);
  return { ...clock, t: useTranslate(), formatTime: useTimeFormatter() };
}
