import type { ReactElement } from "react";
import { G, Rect, Text as SvgText } from "react-native-svg";

import type { Tone } from "../theme/colors";
import { useColors } from "../theme/ThemeContext";
import { FONTS } from "../theme/typography";
import { chooseLabelBox } from "./chooseLabelBox";
import type { LineGeometry } from "./lineGeometry";
import { estimateTextWidth, type ChartLayout } from "./useChartLayout";

/** A tinted range of values: a score band or a usual range. Either end may be infinite. */
export type ChartBand = { from: number; to: number; tone: Tone; label?: string };

type Props = { layout: ChartLayout; bands: readonly ChartBand[]; geometry: LineGeometry };

const BAND_OPACITY = 0.7;
const LABEL_HEIGHT_EM = 1.25;

export function ChartBands({ layout: { plot, fontSize }, bands, geometry }: Props): ReactElement {
  const colors = useColors();
  const { scaleY, positions } = geometry;
  return (
    <G>
      {bands.map(({ from, to, tone, label = "" }) => {
        const area = { ...plot, top: scaleY(to), height: scaleY(from) - scaleY(to) };
        if (area.height <= 1) return null;
        const labelSize = {
          width: estimateTextWidth(label, fontSize),
          height: fontSize * LABEL_HEIGHT_EM,
        };
        const hasLabel = label !== "" && area.height >= fontSize;
        const labelBox = hasLabel ? chooseLabelBox(labelSize, area, positions) : null;
        return (
          <G key={from}>
            <Rect
              x={area.left}
              y={area.top + 0.5}
              width={area.width}
              height={area.height - 1}
              rx={4}
              fill={colors.tones[tone].tint}
              fillOpacity={BAND_OPACITY}
            />
            {labelBox && (
              <SvgText
                x={labelBox.left}
                y={labelBox.top + fontSize}
                fontFamily={FONTS.regular}
                fontSize={fontSize}
                fill={colors.tones[tone].text}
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
