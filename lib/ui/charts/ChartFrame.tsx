import { useRef, type ReactElement, type ReactNode } from "react";
import { View, type GestureResponderEvent } from "react-native";
import Svg from "react-native-svg";

import { Text } from "../Text";
import { RADII } from "../theme/metrics";
import { createStyles } from "../theme/ThemeContext";
import type { ChartLayout } from "./useChartLayout";

/** What a touch shows, such as `{ title: "62 bpm", detail: "Sat, Jan 9" }`. */
export type Readout = { title: string; detail: string };

export type ChartSelection = { index: number; x: number; readout: Readout };

type Props = {
  layout: ChartLayout;
  summary: string;
  unitLabel: string;
  selection: ChartSelection | null;
  /** Receives the x coordinate of the touch, or null once the touch has become a scroll. */
  onTouch: (x: number | null) => void;
  children: ReactNode;
};

export function ChartCanvas({
  layout: { width, height },
  children,
}: Pick<Props, "layout" | "children">): ReactElement {
  return (
    <Svg width="100%" height={height} viewBox={`0 0 ${width} ${height}`} preserveAspectRatio="none">
      {children}
    </Svg>
  );
}

/** The parts that both charts share: the unit, the spoken summary and the value on touch. */
export function ChartFrame({
  layout,
  summary,
  unitLabel,
  selection,
  onTouch,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  // During a move, Android measures `locationX` from whichever view is under the finger.
  const pageOffsetRef = useRef(0);

  // Returning true from this handler would stop the enclosing scroll view from taking the touch.
  function handleGrant({ nativeEvent }: GestureResponderEvent): void {
    pageOffsetRef.current = nativeEvent.pageX - nativeEvent.locationX;
    onTouch(nativeEvent.locationX);
  }

  return (
    <View>
      <View style={styles.header}>
        <Text variant="label" color="secondary" style={selection && styles.hidden}>
          {unitLabel}
        </Text>
        {selection && (
          <View style={styles.readoutRow}>
            <View style={{ flexGrow: selection.x }} />
            <View style={styles.readout}>
              <Text variant="caption" color="secondary" aria-live="polite">
                <Text variant="captionStrong">{selection.readout.title}</Text>
                {` · ${selection.readout.detail}`}
              </Text>
            </View>
            <View style={{ flexGrow: layout.width - selection.x }} />
          </View>
        )}
      </View>
      <View
        accessible
        role="img"
        aria-label={summary}
        onLayout={layout.onLayout}
        onStartShouldSetResponder={() => true}
        onResponderGrant={handleGrant}
        onResponderMove={({ nativeEvent }) => onTouch(nativeEvent.pageX - pageOffsetRef.current)}
        onResponderTerminate={() => onTouch(null)}
        style={styles.touchArea}
      >
        <ChartCanvas layout={layout}>{children}</ChartCanvas>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  header: { minHeight: 22, justifyContent: "center" },
  hidden: { opacity: 0 },
  // The readout grows upward when it wraps, so the chart never moves under the finger.
  readoutRow: { position: "absolute", left: 0, right: 0, bottom: 0, flexDirection: "row" },
  readout: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADII.control,
    backgroundColor: colors.control,
  },
  touchArea: { pointerEvents: "box-only" },
}));
