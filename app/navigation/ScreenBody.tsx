import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import { StyleSheet, View } from "react-native";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";

import { GAP, SCREEN_INSET } from "@/lib/ui/theme/metrics";

export type BodyProps = {
  children: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef> | undefined;
  /** Stays at the bottom of the screen, and above the keyboard. */
  footer?: ReactNode;
};

type Props = BodyProps & {
  /** The height at the bottom that the system bar and the tab bar cover. */
  bottomInset: number;
};

/** The scrolling part of a screen. It keeps the focused field clear of the keyboard and footer. */
export function ScreenBody({ children, footer, scrollRef, bottomInset }: Props): ReactElement {
  const [measuredHeight, setMeasuredHeight] = useState(0);
  const footerHeight = footer ? measuredHeight : 0;
  return (
    <View style={styles.body}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + 2 * GAP}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={buildContentStyle(bottomInset + footerHeight)}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          style={[styles.footer, { bottom: bottomInset }]}
        >
          <View onLayout={(event) => setMeasuredHeight(event.nativeEvent.layout.height)}>
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

export function buildContentStyle(bottomInset: number): ContentStyle {
  return { gap: GAP, paddingHorizontal: SCREEN_INSET, paddingBottom: bottomInset + SCREEN_INSET };
}

export type ContentStyle = { gap: number; paddingHorizontal: number; paddingBottom: number };

const styles = StyleSheet.create({
  body: { flex: 1 },
  footer: { position: "absolute", left: 0, right: 0 },
});
