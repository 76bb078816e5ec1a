import type { ReactElement } from "react";

import type { MedicationPhase } from "@/lib/contracts/medication";
import { useTextContext } from "@/lib/features/doses/useTextContext";
import { Card } from "@/lib/ui/Card";
import { Column, Row } from "@/lib/ui/Layout";
import { Text } from "@/lib/ui/Text";

import { buildPhaseRow, buildScheduleModel, type ScheduleModel } from "./buildScheduleModel";

type Props = { title: string; phases: MedicationPhase[] };

function ScheduleTable({ title, rows, notes }: ScheduleModel & { title: string }): ReactElement {
  return (
    <Card>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {rows.length > 0 && (
        <Column gap={8}>
          {rows.map(({ label, value }) => (
            <Row
              key={label}
              accessible
              isWrapping
              gap={0}
              justify="space-between"
              style={{ columnGap: 12 }}
            >
              <Text color="secondary">{label}</Text>
              <Text variant="bodyStrong">{value}</Text>
            </Row>
          ))}
        </Column>
      )}
      {notes.length > 0 && (
        <Text variant="caption" color="secondary">
          {notes.join(" ")}
        </Text>
      )}
    </Card>
  );
}

/** What `phases` schedule from now on. */
export function ScheduleCard({ title, phases }: Props): ReactElement {
  return <ScheduleTable title={title} {...buildScheduleModel(phases, useTextContext())} />;
}

/** Phases that have ended, the latest first. */
export function PhaseHistoryCard({ title, phases }: Props): ReactElement {
  const context = useTextContext();
  const rows = phases.map((phase) => buildPhaseRow(phase, context)).reverse();
  return <ScheduleTable title={title} rows={rows} notes={[]} />;
}
