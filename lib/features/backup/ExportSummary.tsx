import type { ReactElement } from "react";

import { MEGABYTE } from "@/lib/contracts/exportFile";
import type { CreatedExport, ExportKind } from "@/lib/data/backup/createExport";
import { formatNumber } from "@/lib/i18n/format";
import type { Translate } from "@/lib/i18n/translate";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Notice } from "@/lib/ui/Notice";
import { Text } from "@/lib/ui/Text";

import { FileContents } from "./FileContents";
import { SummaryCard } from "./SummaryCard";

function formatByteCount(byteCount: number, t: Translate): string {
  return byteCount < MEGABYTE
    ? t("backup.kilobytes", { value: formatNumber(Math.ceil(byteCount / 1000)) })
    : t("backup.megabytes", { value: formatNumber(byteCount / MEGABYTE) });
}

type Props = { kind: ExportKind; createdExport: CreatedExport };

export function ExportSummary({ kind, createdExport }: Props): ReactElement {
  const t = useTranslate();
  const { path, byteCount, exportFile, attachmentCount, missingAttachmentCount } = createdExport;
  return (
    <>
      <SummaryCard
        icon={kind === "backup" ? "archive" : "code-slash"}
        title={t(`backup.export.${kind}.ready`)}
        subtitle={`${path.split("/").at(-1)}\n${formatByteCount(byteCount, t)}`}
      >
        <Text color="secondary">{t(`backup.export.${kind}.hint`)}</Text>
      </SummaryCard>
      <Notice tone="accent" icon="lock-open" message={t("backup.unencrypted")} />
      {missingAttachmentCount > 0 && (
        <Notice
          tone="caution"
          message={t("backup.export.missingAttachments", { count: missingAttachmentCount })}
        />
      )}
      <FileContents
        exportFile={exportFile}
        attachmentCount={kind === "backup" ? attachmentCount : undefined}
      />
    </>
  );
}
