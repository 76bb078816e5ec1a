import type { ReactElement } from "react";

import { Card } from "@/lib/ui/Card";
import { Column, Row } from "@/lib/ui/Layout";
import { Pill } from "@/lib/ui/Pill";
import { ProgressBar } from "@/lib/ui/ProgressBar";
import { Text } from "@/lib/ui/Text";

import type { PlanStatusModel } from "./buildPlanStatusModel";

export function PlanStatusCard({ model }: { model: PlanStatusModel }): ReactElement {
  return (
    <Card isHero>
      <Row>
        <Pill label={model.name} tone={model.tone} />
      </Row>
      <Column gap={4}>
        <Text variant="value" role="heading">
          {model.headline}
        </Text>
        <Text color="secondary">{model.detail}</Text>
      </Column>
      {model.remainingFraction > 0 && (
        <ProgressBar fraction={model.remainingFraction} label={model.headline} />
      )}
    </Card>
  );
}
