import { useRef, type ReactElement } from "react";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import type { TabScreenProps } from "@/app/navigation/routeTypes";
import { TabScreen } from "@/app/navigation/TabScreen";
import type { CheckInRequest } from "@/lib/features/checkIn/useCheckInEditor";
import { CoachMarkTarget } from "@/lib/features/home/CoachMarkTarget";
import { QuickActions } from "@/lib/features/home/QuickActions";
import { StoolLogUpdateNotice } from "@/lib/features/home/StoolLogUpdateNotice";
import { TodayCard } from "@/lib/features/home/TodayCard";
import { useCoachMarks } from "@/lib/features/home/useCoachMarks";
import { useTodayModel } from "@/lib/features/home/useTodayModel";
import { RangePlaceholder } from "@/lib/features/shell/RangePlaceholder";
import { useToday } from "@/lib/features/shell/storeHooks";
import { WarningNotice } from "@/lib/features/warningSigns/WarningNotice";
import { formatMonthDay, formatWeekday } from "@/lib/i18n/format";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { useSnackbar } from "@/lib/ui/Snackbar";

import { HomeFlareRisk } from "./HomeFlareRisk";
import { HomeNextDose } from "./HomeNextDose";
import { HomeTip } from "./HomeTip";

export function HomeScreen({ navigation }: TabScreenProps<"Home">): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const showSnackbar = useSnackbar();
  const { status, model } = useTodayModel();
  const { warningDay, outdatedDate } = model;
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const targetProps = {
    coachMarks: useCoachMarks(),
    // A warning at the top stays in view.
    onShow: (offset: number) => scrollRef.current?.scrollTo({ y: warningDay ? 0 : offset }),
  };

  function openCheckIn(request: CheckInRequest): void {
    showSnackbar(null);
    navigation.navigate("CheckInEditor", request);
  }

  return (
    <TabScreen
      title={t("common.today")}
      subtitle={`${formatWeekday(today)}, ${formatMonthDay(today)}`}
      scrollRef={scrollRef}
    >
      {warningDay && (
        <WarningNotice
          date={warningDay.date}
          signs={warningDay.warningSigns}
          onAddNumber={() => navigation.navigate("Profile")}
        />
      )}
      <CoachMarkTarget id="today" {...targetProps}>
        {status === "ready" ? (
          <TodayCard
            model={model}
            onCheckIn={openCheckIn}
            onOpenDay={(date) => navigation.navigate("CheckInDetail", { date })}
            onOpenHistory={() => navigation.navigate("CheckInHistory")}
          />
        ) : (
          <RangePlaceholder status={status} />
        )}
      </CoachMarkTarget>
      <CoachMarkTarget id="quickActions" {...targetProps}>
        <QuickActions
          onOpenRestroomCard={() => navigation.navigate("RestroomCard")}
          onOpenStoolLog={() => navigation.navigate("StoolLog")}
        />
      </CoachMarkTarget>
      {outdatedDate !== null && (
        <StoolLogUpdateNotice
          date={outdatedDate}
          onUpdate={() => openCheckIn({ date: outdatedDate, prefill: "stoolLog" })}
        />
      )}
      <CoachMarkTarget id="flareRisk" {...targetProps}>
        <HomeFlareRisk />
      </CoachMarkTarget>
      <CoachMarkTarget id="nextDose" {...targetProps}>
        <HomeNextDose />
      </CoachMarkTarget>
      <HomeTip />
    </TabScreen>
  );
}
