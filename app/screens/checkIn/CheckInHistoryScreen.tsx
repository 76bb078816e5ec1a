import type { ReactElement } from "react";
import { FlatList } from "react-native";

import type { StackScreenProps } from "@/app/navigation/routeTypes";
import { StackFrame, useStackListStyle } from "@/app/navigation/StackScreen";
import { HistoryMonth } from "@/lib/features/history/HistoryMonth";
import { useHistoryMonths } from "@/lib/features/history/useHistoryMonths";
import { RangePlaceholder } from "@/lib/features/shell/RangePlaceholder";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Button } from "@/lib/ui/Button";
import { EmptyState } from "@/lib/ui/EmptyState";

export function CheckInHistoryScreen({
  navigation,
}: StackScreenProps<"CheckInHistory">): ReactElement {
  const t = useTranslate();
  const history = useHistoryMonths();
  const emptyContent =
    history.status === "ready" ? (
      <EmptyState
        icon="calendar"
        title={t("checkIn.history.emptyTitle")}
        message={t("checkIn.history.emptyMessage")}
      >
        <Button
          label={t("home.checkIn")}
          onPress={() => navigation.navigate("CheckInEditor", {})}
        />
      </EmptyState>
    ) : (
      <RangePlaceholder status={history.status} />
    );

  return (
    <StackFrame title={t("checkIn.history.title")}>
      <FlatList
        data={history.status === "ready" ? history.months : []}
        keyExtractor={(month) => month}
        renderItem={({ item }) => (
          <HistoryMonth
            month={item}
            onOpenDay={(date) => navigation.navigate("CheckInDetail", { date })}
          />
        )}
        initialNumToRender={2}
        maxToRenderPerBatch={1}
        windowSize={5}
        ListEmptyComponent={emptyContent}
        contentContainerStyle={useStackListStyle()}
      />
    </StackFrame>
  );
}
