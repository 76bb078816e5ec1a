import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { Modal, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTranslate } from "@/lib/i18n/useTranslate";
import { IconButton } from "@/lib/ui/IconButton";
import { Column, Row } from "@/lib/ui/Layout";
import { Text } from "@/lib/ui/Text";
import { COLORS } from "@/lib/ui/theme/colors";
import { GAP, SCREEN_INSET } from "@/lib/ui/theme/metrics";
import { ThemeContext } from "@/lib/ui/theme/ThemeContext";

type Props = { title: string; onClose: () => void; controls: ReactNode; children: ReactNode };

/** The full-screen frame of the camera and the photo viewer. It is dark in both themes. */
export function MediaModal({ title, onClose, controls, children }: Props): ReactElement {
  const t = useTranslate();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <ThemeContext value="dark">
        <GestureHandlerRootView
          style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
        >
          <Row style={styles.bar}>
            <IconButton variant="circle" icon="close" label={t("common.close")} onPress={onClose} />
            <Text variant="heading" role="heading" aria-live="polite" style={styles.title}>
              {title}
            </Text>
          </Row>
          <View style={styles.content}>{children}</View>
          <Column style={styles.bar}>{controls}</Column>
        </GestureHandlerRootView>
      </ThemeContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.dark.background },
  bar: { paddingHorizontal: SCREEN_INSET, paddingVertical: GAP },
  title: { flex: 1 },
  content: { flex: 1, justifyContent: "center", overflow: "hidden" },
});
