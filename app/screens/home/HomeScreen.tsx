import { useRef, type ReactElement } from "react";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import type { TabScreenProps } from "@/app/navigation/routeTypes";
import { TabScreen } from "@/app/navigation/TabScreen";
import { useHideSnackbarOnBlur } from "@/app/screens/checkIn/useHideSnackbarOnBlur";
import { CoachMarkTarget } from "@/lib/features/home/CoachMarkTarget";
import { QuickActions } from "@/lib/features/home/QuickActions";
import { TodayCard } from "@/lib/features/home/TodayCard";
import { useCoachMarks } from "@/lib/features/home/useCoachMarks";
import { useTodayModel } from "@/lib/features/home/useTodayModel";
import { RangePlaceholder } from "@/lib/features/shell/RangePlaceholder";
import { useToday } from "@/lib/features/shell/storeHooks";
import { useWarningDay } from "@/lib/features/warningSigns/useWarningDay";
import { WarningNotice } from "@/lib/features/warningSigns/WarningNotice";
import { formatMonthDay, formatWeekday } from "@/lib/i18n/format";
import { useTranslate } from "@/lib/i18n/useTranslate";

import { HomeFlareRisk } from "./HomeFlareRisk";
import { HomeNextDose } from "./HomeNextDose";
import { HomeTip } from "./HomeTip";

export function HomeScreen({ navigation }: TabScreenProps<"Home">): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const { status, model } = useTodayModel();
  const warningDay = useWarningDay();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const targetProps = {
    coachMarks: useCoachMarks(),
    // A warning at the top stays in view.
    onShow: (offset: number) => scrollRef.current?.scrollTo({ y: warningDay ? 0 : offset }),
  };

  useHideSnackbarOnBlur();

  const todayCard = (
    <CoachMarkTarget key="today" id="today" {...targetProps}>
      {status === "ready" ? (
        <TodayCard
          model={model}
          onCheckIn={(request) => navigation.navigate("CheckInEditor", request)}
          onOpenDay={(date) => navigation.navigate("CheckInDetail", { date })}
          onOpenHistory={() => navigation.navigate("CheckInHistory")}
        />
      ) : (
        <RangePlaceholder status={status} />
      )}
    </CoachMarkTarget>
  );
  const quickActions = (
    <CoachMarkTarget key="quickActions" id="quickActions" {...targetProps}>
      <QuickActions
        onOpenRestroomCard={() => navigation.navigate("RestroomCard")}
        onOpenStoolLog={() => navigation.navigate("StoolLog")}
      />
    </CoachMarkTarget>
  );

  return (
    <TabScreen
      title={t("common.today")}
      subtitle={`${formatWeekday(today)}, ${formatMonthDay(today)}`}
      scrollRef={scrollRef}
    >
      {warningDay && (
        <WarningNotice {...warningDay} onAddNumber={() => navigation.navigate("Profile")} />
      )}
      {/* A warning takes the place of today's card, so that the quick actions stay within reach. */}
      {warningDay ? [quickActions, todayCard] : [todayCard, quickActions]}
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
