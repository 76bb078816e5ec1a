import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { Row } from "@/lib/ui/Layout";
import { Text } from "@/lib/ui/Text";
import { MIN_TARGET_SIZE } from "@/lib/ui/theme/metrics";
import { createStyles } from "@/lib/ui/theme/ThemeContext";

/** The layout is drawn for a round display of this size, and scaled up on a larger one. */
const FACE_SIZE = 200;
const MAX_SCALE = 1.6;

type Props = { title: string; isCritical?: boolean; children: ReactNode; buttons: ReactNode };

export function WatchFace({ title, isCritical = false, children, buttons }: Props): ReactElement {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const scale = Math.min(width / FACE_SIZE, height / FACE_SIZE, MAX_SCALE);
  return (
    <View style={[styles.face, { transform: [{ scale }] }]}>
      <View style={styles.title}>
        <Text
          variant="captionStrong"
          color={isCritical ? "critical" : "primary"}
          role="heading"
          aria-live="polite"
          isCentered
          numberOfLines={3}
          allowFontScaling={false}
          style={styles.titleText}
        >
          {title}
        </Text>
      </View>
      <Row gap={2} justify="center" style={styles.answer}>
        {children}
      </Row>
      <Row gap={6}>{buttons}</Row>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  face: {
    width: FACE_SIZE,
    height: FACE_SIZE,
    paddingTop: 20,
    alignItems: "center",
    gap: 6,
    borderRadius: FACE_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  title: { width: 128, height: 48, justifyContent: "center" },
  titleText: { lineHeight: 16 },
  answer: { height: MIN_TARGET_SIZE, width: FACE_SIZE - 20 },
}));
