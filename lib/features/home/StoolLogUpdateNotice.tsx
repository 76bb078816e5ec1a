import type { ReactElement } from "react";

import { useToday } from "@/lib/features/shell/storeHooks";
import { useTranslate } from "@/lib/i18n/useTranslate";
import type { LocalDate } from "@/lib/time/localDate";
import { Button } from "@/lib/ui/Button";
import { Notice } from "@/lib/ui/Notice";

type Props = { date: LocalDate; onUpdate: () => void };

/** It goes beneath "Log a stool", so that its appearance does not move that button. */
export function StoolLogUpdateNotice({ date, onUpdate }: Props): ReactElement {
  const t = useTranslate();
  const messageKey = date === useToday() ? "home.update.today" : "home.update.yesterday";
  return (
    <Notice tone="accent" icon="sync" message={t(messageKey)}>
      <Button variant="secondary" label={t("home.update.action")} onPress={onUpdate} />
    </Notice>
  );
}
