import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { StackScreenProps } from "@/app/navigation/routeTypes";
import { StackFrame, StackScreen } from "@/app/navigation/StackScreen";
import { useDiscardGuard } from "@/app/navigation/useDiscardGuard";
import { UnavailableDay } from "@/lib/features/checkIn/UnavailableDay";
import { useCheckInEditor } from "@/lib/features/checkIn/useCheckInEditor";
import { WatchCheckIn } from "@/lib/features/watchMode/WatchCheckIn";
import { useTranslate } from "@/lib/i18n/useTranslate";

/** A display that is lower than this has room for the round face alone. */
const MIN_HEIGHT_FOR_HEADER = 420;

export function WatchCheckInScreen({
  navigation,
  route,
}: StackScreenProps<"WatchCheckIn">): ReactElement {
  const t = useTranslate();
  const hasHeader = useWindowDimensions().height >= MIN_HEIGHT_FOR_HEADER;
  const editor = useCheckInEditor(route.params);
  const releaseGuard = useDiscardGuard(editor.form.formState.isDirty);

  if (editor.status !== "ready") {
    return (
      <StackScreen title={t("checkIn.watch.title")}>
        <UnavailableDay status={editor.status} />
      </StackScreen>
    );
  }

  const face = (
    <View style={styles.center}>
      <WatchCheckIn
        editor={editor}
        onClose={() => navigation.goBack()}
        onSaved={() => {
          releaseGuard();
          navigation.popTo("Tabs", { screen: "Home" });
        }}
      />
    </View>
  );
  return hasHeader ? <StackFrame title={t("checkIn.watch.title")}>{face}</StackFrame> : face;
}

const styles = StyleSheet.create({
  center: { flex: 1, alignItems: "center", justifyContent: "center" },
});
