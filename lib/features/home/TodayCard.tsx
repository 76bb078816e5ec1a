import type { ReactElement } from "react";

import type { CheckInRequest } from "@/lib/features/checkIn/useCheckInEditor";
import { useLateNightDate } from "@/lib/features/checkIn/useLateNightDate";
import { useTranslate } from "@/lib/i18n/useTranslate";
import type { LocalDate } from "@/lib/time/localDate";
import { Button } from "@/lib/ui/Button";
import { Card } from "@/lib/ui/Card";
import { IconButton } from "@/lib/ui/IconButton";
import { Column, Row } from "@/lib/ui/Layout";
import { Text } from "@/lib/ui/Text";

import type { TodayModel } from "./buildTodayModel";
import { WeekStrip } from "./WeekStrip";

type Props = {
  model: TodayModel;
  onCheckIn: (request: CheckInRequest) => void;
  onOpenDay: (date: LocalDate) => void;
  onOpenHistory: () => void;
};

export function TodayCard({ model, onCheckIn, onOpenDay, onOpenHistory }: Props): ReactElement {
  const t = useTranslate();
  const lateNightDate = useLateNightDate();
  return (
    <Card isHero>
      <Row gap={0} align="flex-start">
        <Column gap={2} isFlexible>
          <Text variant="heading" role="heading">
            {model.title}
          </Text>
          <Text variant="caption" color="secondary">
            {model.subtitle}
          </Text>
        </Column>
        {model.hasCheckIns && (
          <Column style={{ margin: -10, marginLeft: 0 }}>
            <IconButton
              icon="calendar-outline"
              color="accent"
              label={t("checkIn.history.title")}
              onPress={onOpenHistory}
            />
          </Column>
        )}
      </Row>
      <WeekStrip
        week={model.week}
        onOpenDay={({ date, checkIn }) => (checkIn ? onOpenDay(date) : onCheckIn({ date }))}
      />
      <Row gap={8} isWrapping>
        <Button
          isFlexible
          variant={model.isCheckedIn ? "secondary" : "primary"}
          label={t(model.isCheckedIn ? "home.edit" : "home.checkIn")}
          onPress={() => onCheckIn({})}
        />
        {model.canRepeatYesterday && (
          <Button
            isFlexible
            variant="secondary"
            label={t("home.sameAsYesterday")}
            onPress={() => onCheckIn({ prefill: "previousDay" })}
          />
        )}
        {lateNightDate !== null && (
          <Button
            isFlexible
            variant="secondary"
            label={t("checkIn.day.useYesterday")}
            onPress={() => onCheckIn({ date: lateNightDate })}
          />
        )}
      </Row>
    </Card>
  );
}
