import { useState, type ReactElement } from "react";
import { ScrollView } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { Icon } from "@/lib/ui/Icon";
import { IconButton } from "@/lib/ui/IconButton";
import { Row } from "@/lib/ui/Layout";
import { Text } from "@/lib/ui/Text";
import { GAP, SCREEN_INSET } from "@/lib/ui/theme/metrics";
import { createStyles } from "@/lib/ui/theme/ThemeContext";
import { Touchable } from "@/lib/ui/Touchable";

import { ClinicSection } from "./ClinicSection";
import { ClockSection } from "./ClockSection";
import { MediaSection } from "./MediaSection";
import { PrivacySection } from "./PrivacySection";
import { ReminderSection } from "./ReminderSection";
import { ReportSection } from "./ReportSection";
import { StorageSection } from "./StorageSection";
import { WearableSection } from "./WearableSection";

/** Opens from a handle on the right edge of every screen. */
export function DevPanel(): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = (): void => setIsOpen(false);

  if (!isOpen) {
    return (
      <Touchable aria-label="Open dev panel" onPress={() => setIsOpen(true)} style={styles.handle}>
        <Icon name="construct" size={11} color="onAccent" />
      </Touchable>
    );
  }
  return (
    <SafeAreaView style={styles.panel}>
      <Row justify="space-between" style={styles.header}>
        <Text variant="value">Dev panel</Text>
        <IconButton icon="close" label="Close dev panel" onPress={closePanel} />
      </Row>
      <ScrollView contentContainerStyle={styles.content}>
        <StorageSection onClose={closePanel} />
        <ClockSection />
        <ReminderSection />
        <WearableSection />
        <MediaSection />
        <ReportSection />
        <ClinicSection />
        <PrivacySection />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStyles((colors) => ({
  handle: {
    position: "absolute",
    top: "45%",
    right: 0,
    width: 15,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: colors.accentFill,
  },
  panel: { position: "absolute", inset: 0, backgroundColor: colors.background },
  header: { paddingLeft: SCREEN_INSET, paddingTop: 8 },
  content: { gap: GAP, padding: SCREEN_INSET },
}));
