import type { ReactElement } from "react";

import type { LabReport } from "@/lib/contracts/records";
import { toStoredAttachment } from "@/lib/domain/attachments/attachmentRules";
import type { LabMeasure } from "@/lib/domain/labs/listLabResults";
import { formatFullDate, formatWeekday } from "@/lib/i18n/format";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Card } from "@/lib/ui/Card";
import { Column, Row } from "@/lib/ui/Layout";
import { ListCard } from "@/lib/ui/ListCard";
import { Pill } from "@/lib/ui/Pill";
import { Text } from "@/lib/ui/Text";

import { AttachmentGrid } from "../attachments/AttachmentGrid";
import { CardHeading } from "../records/CardHeading";
import { getLabTestName } from "../records/formatLabValue";
import { LabValueRow } from "./LabValueRow";

type Props = { labReport: LabReport; onOpenTrend: (measure: LabMeasure) => void };

export function LabReportDetails({ labReport, onOpenTrend }: Props): ReactElement {
  const t = useTranslate();
  const { title, date, tags, filePaths, values, notes } = labReport;
  return (
    <>
      <Card isHero>
        <Column gap={4}>
          <Text variant="value" role="heading">
            {title}
          </Text>
          <Text color="secondary">{`${formatWeekday(date)}, ${formatFullDate(date)}`}</Text>
        </Column>
        {tags.length > 0 && (
          <Row isWrapping gap={6}>
            {tags.map((tag) => (
              <Pill key={tag} label={tag} tone="accent" />
            ))}
          </Row>
        )}
        {filePaths.length > 0 && <AttachmentGrid attachments={filePaths.map(toStoredAttachment)} />}
      </Card>
      {values.length > 0 && (
        <ListCard>
          {values.map((labValue) => (
            <LabValueRow
              key={labValue.test}
              title={getLabTestName(labValue, t)}
              labValue={labValue}
              onPress={() => onOpenTrend(labValue)}
            />
          ))}
        </ListCard>
      )}
      {notes !== "" && (
        <Card>
          <CardHeading title={t("records.notes")} />
          <Text selectable>{notes}</Text>
        </Card>
      )}
    </>
  );
}
