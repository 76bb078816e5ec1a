import type { ReactElement } from "react";

import type { StackScreenProps } from "@/app/navigation/routeTypes";
import { StackScreen } from "@/app/navigation/StackScreen";
import type { CheckIn } from "@/lib/contracts/checkIn";
import { deleteCheckIn } from "@/lib/data/checkIns/checkInThunks";
import { getEditableRange } from "@/lib/domain/checkIns/checkInDates";
import { CheckInSummary } from "@/lib/features/history/CheckInSummary";
import { useScoredDay } from "@/lib/features/scores/useScoredDays";
import { RangePlaceholder } from "@/lib/features/shell/RangePlaceholder";
import { useAppDispatch, useToday } from "@/lib/features/shell/storeHooks";
import { useAction } from "@/lib/features/shell/useAction";
import { useConfirmation } from "@/lib/features/shell/useConfirmation";
import { useSaveFeedback } from "@/lib/features/shell/useSaveFeedback";
import { StoolDayCard } from "@/lib/features/stoolLog/StoolDayCard";
import { WarningLine } from "@/lib/features/warningSigns/WarningLine";
import { formatWeekdayDate } from "@/lib/i18n/format";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { isInRange } from "@/lib/time/localDate";
import { Button } from "@/lib/ui/Button";
import { Card } from "@/lib/ui/Card";
import { EmptyState } from "@/lib/ui/EmptyState";
import { IconButton } from "@/lib/ui/IconButton";
import { Text } from "@/lib/ui/Text";

export function CheckInDetailScreen({
  navigation,
  route,
}: StackScreenProps<"CheckInDetail">): ReactElement {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const today = useToday();
  const requestConfirmation = useConfirmation();
  const confirmSave = useSaveFeedback();
  const { date } = route.params;
  const { status, day } = useScoredDay(date);
  const { checkIn } = day;
  const title = formatWeekdayDate(date, today);
  const isEditable = isInRange(date, getEditableRange(today));

  const remove = useAction(async (deletedCheckIn: CheckIn) => {
    const isConfirmed = await requestConfirmation({
      title: t("checkIn.history.deleteTitle", { day: title }),
      message: t("checkIn.history.deleteMessage"),
      confirmLabel: t("common.delete"),
    });
    if (!isConfirmed) return;
    await dispatch(deleteCheckIn(deletedCheckIn));
    confirmSave({ text: t("checkIn.history.deleted") });
    navigation.goBack();
  });

  return (
    <StackScreen
      title={title}
      headerAction={
        checkIn && (
          <IconButton
            variant="circle"
            icon="trash-outline"
            label={t("checkIn.history.delete")}
            onPress={() => remove.run(checkIn)}
          />
        )
      }
      footer={
        isEditable && (
          <Button
            label={t(checkIn ? "common.edit" : "home.checkIn")}
            onPress={() => navigation.navigate("CheckInEditor", { date })}
          />
        )
      }
    >
      {status !== "ready" && <RangePlaceholder status={status} />}
      {status === "ready" && !checkIn && (
        <Card>
          <EmptyState
            icon="calendar"
            title={t("checkIn.history.missingTitle")}
            message={t("checkIn.history.missingMessage")}
          />
          <WarningLine signs={day.warningSigns} />
        </Card>
      )}
      {checkIn && <CheckInSummary checkIn={checkIn} warningSigns={day.warningSigns} />}
      {day.stoolEntries.length > 0 && <StoolDayCard day={day} />}
      {checkIn && !isEditable && (
        <Text variant="caption" color="secondary" isCentered>
          {t("checkIn.history.readOnly")}
        </Text>
      )}
    </StackScreen>
  );
}
