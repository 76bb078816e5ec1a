import type { ReactElement } from "react";

import type { RestoreSource } from "@/lib/data/backup/inspectRestoreSource";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Card } from "@/lib/ui/Card";
import { IconLine } from "@/lib/ui/IconLine";
import { Notice } from "@/lib/ui/Notice";
import { Text } from "@/lib/ui/Text";

import { useAppSelector, useTimeZone } from "../shell/storeHooks";
import { buildRestoreModel } from "./buildRestoreModel";
import { FileContents } from "./FileContents";
import { SummaryCard } from "./SummaryCard";

type Props = { source: RestoreSource; hasCurrentData: boolean };

export function RestoreReview({ source, hasCurrentData }: Props): ReactElement {
  const t = useTranslate();
  const documents = useAppSelector((state) => state.storage.documents);
  const model = buildRestoreModel({ source, documents, timeZone: useTimeZone() }, t);
  return (
    <>
      <SummaryCard icon="archive" title={model.title} subtitle={model.subtitle}>
        {model.checkInRange !== null && <Text color="secondary">{model.checkInRange}</Text>}
      </SummaryCard>
      {hasCurrentData && (
        <Notice tone="accent" icon="swap-horizontal" message={t("backup.restore.notes.replaces")} />
      )}
      {model.warnings.map((warning) => (
        <Notice key={warning} tone="caution" message={warning} />
      ))}
      <FileContents exportFile={source.exportFile} attachmentCount={source.archive?.entries.size} />
      <Card>
        {model.notes.map((note) => (
          <IconLine key={note} icon="information-circle-outline" text={note} />
        ))}
      </Card>
    </>
  );
}
