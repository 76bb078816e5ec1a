import type { ReactElement } from "react";
import { View } from "react-native";

import { formatNumber } from "@/lib/i18n/format";
import { Column, Row } from "@/lib/ui/Layout";
import { Text } from "@/lib/ui/Text";
import { createStyles } from "@/lib/ui/theme/ThemeContext";

import type { TaperModel } from "./buildMedicationCardModel";

const MAX_BAR_HEIGHT = 36;
const MIN_BAR_HEIGHT = 4;
const MAX_LABEL_COUNT = 10;

/** One bar for each step. The bars are decorative, because the card says the step in words. */
export function TaperSteps({ stepNumber, stepDoses, nextText }: TaperModel): ReactElement {
  const styles = useStyles();
  const maxDose = Math.max(...stepDoses);
  const hasLabels = stepDoses.length <= MAX_LABEL_COUNT;
  return (
    <Column gap={8}>
      <Row aria-hidden gap={hasLabels ? 4 : 2} align="flex-end">
        {stepDoses.map((dose, index) => {
          const isCurrent = index + 1 === stepNumber;
          const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * dose) / maxDose);
          return (
            <Column key={dose} gap={2} isFlexible>
              <View
                style={[
                  styles.bar,
                  index + 1 < stepNumber && styles.past,
                  isCurrent && styles.current,
                  { height },
                ]}
              />
              {hasLabels && (
                <Text
                  variant={isCurrent ? "labelStrong" : "label"}
                  color={isCurrent ? "primary" : "secondary"}
                  isCentered
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.2}
                >
                  {formatNumber(dose, 2)}
                </Text>
              )}
            </Column>
          );
        })}
      </Row>
      <Text variant="caption" color="secondary">
        {nextText}
      </Text>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { borderRadius: 5, backgroundColor: colors.tones.neutral.tint },
  past: { backgroundColor: colors.tones.caution.fill, opacity: 0.35 },
  current: { backgroundColor: colors.tones.caution.fill },
}));
