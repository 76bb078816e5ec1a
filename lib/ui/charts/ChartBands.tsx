import type { ReactElement } from "react";
import { G, Rect, Text as SvgText } from "react-native-svg";

import type { Tone } from "../theme/colors";
import { useColors } from "../theme/ThemeContext";
import { FONTS } from "../theme/typography";
import type { ChartLayout } from "./useChartLayout";

/** A tinted range of values: a score band or a usual range. Either end may be infinite. */
export type ChartBand = { from: number; to: number; tone: Tone; label?: string };

type Props = {
  layout: ChartLayout;
  bands: readonly ChartBand[];
  scaleY: (value: number) => number;
};

const BAND_OPACITY = 0.6;
const LABEL_INSET = 6;

export function ChartBands({ layout: { plot, fontSize }, bands, scaleY }: Props): ReactElement {
  const colors = useColors();
  return (
    <G>
      {bands.map(({ from, to, tone, label }) => {
        const y = scaleY(to);
        const height = scaleY(from) - y;
        if (height <= 1) return null;
        const { tint, text } = colors.tones[tone];
        return (
          <G key={from}>
            <Rect
              x={plot.left}
              y={y + 0.5}
              width={plot.width}
              height={height - 1}
              rx={4}
              fill={tint}
              fillOpacity={BAND_OPACITY}
            />
            {label !== undefined && height > fontSize + 2 && (
              <SvgText
                x={plot.left + LABEL_INSET}
                y={y + Math.min(height / 2, fontSize) + fontSize / 3}
                fontFamily={FONTS.regular}
                fontSize={fontSize}
                fill={text}
              >
                {label}
              </SvgText>
            )}
          </G>
        );
      })}
    </G>
  );
}
