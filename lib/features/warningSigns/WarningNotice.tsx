import type { ReactElement } from "react";

import { toDialString } from "@/lib/domain/input/toDialString";
import type { WarningSign } from "@/lib/domain/scoring/detectWarningSigns";
import { useProfile, useToday } from "@/lib/features/shell/storeHooks";
import { useAction } from "@/lib/features/shell/useAction";
import { useServices } from "@/lib/features/shell/useServices";
import { formatRelativeDate } from "@/lib/i18n/format";
import { useTranslate } from "@/lib/i18n/useTranslate";
import type { LocalDate } from "@/lib/time/localDate";
import { Button } from "@/lib/ui/Button";
import { Notice } from "@/lib/ui/Notice";
import { Text } from "@/lib/ui/Text";

import { describeWarningSigns } from "./describeWarningSigns";

type Props = { date: LocalDate; signs: WarningSign[]; onAddNumber?: () => void };

export function WarningNotice({ date, signs, onAddNumber }: Props): ReactElement | null {
  const t = useTranslate();
  const { links } = useServices();
  const day = formatRelativeDate(date, useToday(), t);
  const { careTeamPhone: phone = "" } = useProfile();
  const call = useAction(() => links.openUrl(`tel:${toDialString(phone) ?? ""}`), {
    showsErrorInline: true,
    describeError: () => t("checkIn.warning.callFailed", { phone }),
  });
  if (signs.length === 0) return null;

  const reported = t("checkIn.warning.reported", { day, signs: describeWarningSigns(signs, t) });
  return (
    <Notice
      tone="critical"
      title={t("checkIn.warning.title")}
      message={`${reported}\n${t("checkIn.warning.emergency")}`}
    >
      {phone !== "" && (
        <Button icon="call" label={t("checkIn.warning.call", { phone })} onPress={call.run} />
      )}
      {call.errorMessage !== undefined && (
        <Text variant="captionStrong" selectable>
          {call.errorMessage}
        </Text>
      )}
      {phone === "" && onAddNumber && (
        <Button variant="secondary" label={t("checkIn.warning.addNumber")} onPress={onAddNumber} />
      )}
    </Notice>
  );
}
