import type { ReactElement } from "react";

import type { MedicationState } from "@/lib/domain/doses/buildMedicationStates";
import { useTextContext } from "@/lib/features/doses/useTextContext";
import { Card } from "@/lib/ui/Card";
import { Icon } from "@/lib/ui/Icon";
import { IconTile } from "@/lib/ui/IconTile";
import { Column, Row } from "@/lib/ui/Layout";
import { ProgressBar } from "@/lib/ui/ProgressBar";
import { Text } from "@/lib/ui/Text";

import { buildMedicationCardModel, type CountdownModel } from "./buildMedicationCardModel";
import { CLASS_ICONS } from "./classIcons";
import { TaperSteps } from "./TaperSteps";

function Countdown({ fraction, isOverdue, remainingText, dateText }: CountdownModel): ReactElement {
  return (
    <Column gap={8}>
      <Column aria-hidden>
        <ProgressBar
          fraction={fraction}
          label={remainingText}
          tone={isOverdue ? "caution" : "biologic"}
        />
      </Column>
      <Row isWrapping gap={4} justify="space-between">
        <Text variant="captionStrong" color={isOverdue ? "caution" : "primary"}>
          {remainingText}
        </Text>
        <Text variant="caption" color="secondary">
          {dateText}
        </Text>
      </Row>
    </Column>
  );
}

/** Without `onPress`, it is the leading card of the medication's own screen. */
type Props = { state: MedicationState; onPress?: () => void };

export function MedicationCard({ state, onPress }: Props): ReactElement {
  const { title, subtitle, countdown, taper } = buildMedicationCardModel(state, useTextContext());
  const { icon: classIcon, tone } = CLASS_ICONS[state.medication.class];
  const icon = taper ? "trending-down" : classIcon;
  return (
    <Card isHero={!onPress} onPress={onPress}>
      <Row>
        <IconTile
          icon={state.status === "paused" ? "pause" : icon}
          tone={state.status === "current" ? tone : "neutral"}
        />
        <Column gap={0} isFlexible>
          <Text variant={onPress ? "bodyStrong" : "heading"}>{title}</Text>
          <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.7}>
            {subtitle}
          </Text>
        </Column>
        {onPress && <Icon name="chevron-forward" size={18} color="secondary" />}
      </Row>
      {countdown && <Countdown {...countdown} />}
      {taper && <TaperSteps {...taper} />}
    </Card>
  );
}
