import type { ReactElement } from "react";

import type { CheckInRequest } from "@/lib/features/checkIn/useCheckInEditor";
import { useTranslate } from "@/lib/i18n/useTranslate";
import type { LocalDate } from "@/lib/time/localDate";
import { Card } from "@/lib/ui/Card";
import { IconButton } from "@/lib/ui/IconButton";
import { Column, Row } from "@/lib/ui/Layout";
import { Text } from "@/lib/ui/Text";

import type { TodayModel } from "./buildTodayModel";
import { TodayActions } from "./TodayActions";
import { WeekStrip } from "./WeekStrip";

type Props = {
  model: TodayModel;
  onCheckIn: (request: CheckInRequest) => void;
  onOpenDay: (date: LocalDate) => void;
  onOpenHistory: () => void;
};

export function TodayCard({ model, onCheckIn, onOpenDay, onOpenHistory }: Props): ReactElement {
  const t = useTranslate();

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
      <TodayActions model={model} onCheckIn={onCheckIn} />
    </Card>
  );
}
