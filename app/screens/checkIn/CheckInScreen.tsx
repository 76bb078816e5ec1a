import { useNavigationState } from "@react-navigation/native";
import { memo, useState, type ReactElement } from "react";
import { View } from "react-native";

import type { TabScreenProps } from "@/app/navigation/routeTypes";
import { TabScreen } from "@/app/navigation/TabScreen";
import { CheckInFooter } from "@/lib/features/checkIn/CheckInFooter";
import { EditObserver } from "@/lib/features/checkIn/EditObserver";
import { useCheckInEditor } from "@/lib/features/checkIn/useCheckInEditor";
import { usePerceivedDate } from "@/lib/features/checkIn/usePerceivedDate";
import { formatMonthDay, formatWeekdayDate } from "@/lib/i18n/format";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { RADII, SCREEN_INSET, TAB_BAR_HEIGHT } from "@/lib/ui/theme/metrics";
import { createStyles } from "@/lib/ui/theme/ThemeContext";

import { CheckInFormContent } from "./CheckInFormContent";

type FormProps = Pick<TabScreenProps<"CheckIn">, "navigation"> & {
  onEditsChange: (hasEdits: boolean) => void;
};

const CheckInTabForm = memo(function CheckInTabForm({ navigation, onEditsChange }: FormProps) {
  const t = useTranslate();
  const styles = useStyles();
  const editor = useCheckInEditor();
  const { date, checkIn } = editor.day;
  return (
    <TabScreen
      title={t("checkIn.title")}
      subtitle={
        checkIn
          ? t("checkIn.editSubtitle", { day: formatMonthDay(date) })
          : formatWeekdayDate(date, date)
      }
      footer={
        editor.status === "ready" && (
          <>
            <View style={styles.backdrop} />
            <View style={styles.footer}>
              <CheckInFooter editor={editor} onSaved={() => navigation.navigate("Home")} />
            </View>
          </>
        )
      }
    >
      <EditObserver editor={editor} onChange={onEditsChange} />
      <CheckInFormContent editor={editor} />
    </TabScreen>
  );
});

/** Each visit and each morning opens a new form, unless the last one has unsaved edits. */
export function CheckInScreen({
  navigation,
  route,
}: TabScreenProps<"CheckIn">): ReactElement | null {
  const isSelected = useNavigationState((state) => state.routes[state.index]?.key === route.key);
  const [hasEdits, setHasEdits] = useState(false);
  const currentDate = usePerceivedDate();
  const [previousDate, setPreviousDate] = useState(currentDate);
  const [formKey, setFormKey] = useState(currentDate);
  if (currentDate !== previousDate) {
    setPreviousDate(currentDate);
    if (!hasEdits) setFormKey(currentDate);
  }

  if (!isSelected && !hasEdits) return null;
  return <CheckInTabForm key={formKey} navigation={navigation} onEditsChange={setHasEdits} />;
}

const useStyles = createStyles((colors) => ({
  // Hides the form in the gap between the footer and the tab bar.
  backdrop: {
    position: "absolute",
    top: RADII.card,
    left: 0,
    right: 0,
    bottom: -TAB_BAR_HEIGHT,
    backgroundColor: colors.background,
  },
  footer: {
    marginHorizontal: SCREEN_INSET,
    marginBottom: 8,
    padding: 8,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.tabBar,
    boxShadow: colors.floatingShadow,
  },
}));
