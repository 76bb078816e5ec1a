import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { GAP, SCREEN_INSET } from "./theme/metrics";

/** A screen with no header, for one message. It scrolls when the message does not fit. */
export function CenteredScreen({ children }: { children: ReactNode }): ReactElement {
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: "center", gap: GAP, padding: SCREEN_INSET },
});
