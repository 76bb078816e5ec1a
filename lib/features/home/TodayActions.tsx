import type { ReactElement } from "react";

import type { CheckInRequest } from "@/lib/features/checkIn/useCheckInEditor";
import { useLateNightDate } from "@/lib/features/checkIn/useLateNightDate";
import { useToday } from "@/lib/features/shell/storeHooks";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { addDays } from "@/lib/time/localDate";
import { Button } from "@/lib/ui/Button";
import { Row } from "@/lib/ui/Layout";

import type { TodayModel } from "./buildTodayModel";

type Props = { model: TodayModel; onCheckIn: (request: CheckInRequest) => void };

/** The offer to update today takes the place of Edit, so that "Log a stool" does not move. */
export function TodayActions({ model, onCheckIn }: Props): ReactElement {
  const t = useTranslate();
  const yesterday = addDays(useToday(), -1);
  const lateNightDate = useLateNightDate();
  const { isCheckedIn, isTodayOutdated } = model;

  const renderButton = (
    label: string,
    request: CheckInRequest,
    variant: "primary" | "secondary" = "secondary",
  ): ReactElement => (
    <Button isFlexible variant={variant} label={label} onPress={() => onCheckIn(request)} />
  );

  return (
    <Row gap={8} isWrapping>
      {!isCheckedIn && renderButton(t("home.checkIn"), {}, "primary")}
      {isCheckedIn && !isTodayOutdated && renderButton(t("home.edit"), {})}
      {isTodayOutdated && renderButton(t("home.update.today"), { prefill: "stoolLog" }, "primary")}
      {model.canRepeatYesterday &&
        renderButton(t("home.sameAsYesterday"), { prefill: "previousDay" })}
      {model.isYesterdayOutdated &&
        renderButton(t("home.update.yesterday"), { date: yesterday, prefill: "stoolLog" })}
      {lateNightDate !== null &&
        renderButton(t("checkIn.day.useYesterday"), { date: lateNightDate })}
    </Row>
  );
}
