import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTranslate } from "@/lib/i18n/useTranslate";
import { IconButton } from "@/lib/ui/IconButton";
import { Row } from "@/lib/ui/Layout";
import { Text } from "@/lib/ui/Text";
import { GAP, SCREEN_INSET } from "@/lib/ui/theme/metrics";
import { createStyles } from "@/lib/ui/theme/ThemeContext";

import { buildContentStyle, ScreenBody, type ContentStyle } from "./ScreenBody";
import { useStackNavigation } from "./Stack";

type FrameProps = { title: string; headerAction?: ReactNode; children: ReactNode };

/** The `contentContainerStyle` of a list inside a `StackFrame`. */
export function useStackListStyle(): ContentStyle {
  return buildContentStyle(useSafeAreaInsets().bottom);
}

/** A header with Back, over content that does its own scrolling, such as a virtualized list. */
export function StackFrame({ title, headerAction, children }: FrameProps): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const navigation = useStackNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <Row style={styles.header}>
        <IconButton
          variant="circle"
          icon="arrow-back"
          label={t("common.back")}
          onPress={() => navigation.goBack()}
        />
        <Text
          variant="value"
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
        {headerAction}
      </Row>
      {children}
    </View>
  );
}

/** Scrolling content above a `footer` that holds the primary action. */
export function FormBody({
  children,
  footer,
}: {
  children: ReactNode;
  footer?: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <>
      <ScreenBody
        bottomInset={insets.bottom}
        footer={footer ? <View style={styles.footer}>{footer}</View> : null}
      >
        {children}
      </ScreenBody>
      {footer ? <View style={[styles.systemBarCover, { height: insets.bottom }]} /> : null}
    </>
  );
}

/** A pushed screen whose content scrolls. */
export function StackScreen({
  children,
  footer,
  ...frameProps
}: FrameProps & { footer?: ReactNode }): ReactElement {
  return (
    <StackFrame {...frameProps}>
      <FormBody footer={footer}>{children}</FormBody>
    </StackFrame>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1 },
  header: { paddingHorizontal: SCREEN_INSET, paddingVertical: GAP },
  title: { flex: 1 },
  footer: {
    gap: 8,
    paddingHorizontal: SCREEN_INSET,
    paddingVertical: GAP,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  systemBarCover: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.background,
  },
}));
