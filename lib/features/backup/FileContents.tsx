import type { ReactElement } from "react";

import type { ExportFile } from "@/lib/data/backup/exportFile";
import { formatNumber } from "@/lib/i18n/format";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Row } from "@/lib/ui/Layout";
import { ListCard } from "@/lib/ui/ListCard";
import { Notice } from "@/lib/ui/Notice";
import { SectionHeader } from "@/lib/ui/SectionHeader";
import { Text } from "@/lib/ui/Text";

import { describeKey } from "../shell/UnreadableDataNotice";

const MAX_LISTED_KEY_COUNT = 6;
const COUNTED_NAMES = [
  "checkIns",
  "stoolEntries",
  "medications",
  "doseEvents",
  "healthSamples",
  "labReports",
  "appointments",
] as const;

function CountRow({ label, count }: { label: string; count: number }): ReactElement {
  const value = formatNumber(count);
  return (
    <Row accessible aria-label={`${label}: ${value}`} style={{ paddingVertical: 10 }}>
      <Text color="secondary" style={{ flex: 1 }}>
        {label}
      </Text>
      <Text variant="bodyStrong">{value}</Text>
    </Row>
  );
}

function IncompleteFileNotice({ keys }: { keys: readonly string[] }): ReactElement {
  const t = useTranslate();
  const names = keys.slice(0, MAX_LISTED_KEY_COUNT).map((key) => describeKey(key, t));
  const unlistedCount = keys.length - names.length;
  if (unlistedCount > 0) names.push(t("backup.incomplete.more", { count: unlistedCount }));
  return (
    <Notice
      tone="caution"
      title={t("backup.incomplete.title")}
      message={t("backup.incomplete.message", { names: names.join(", ") })}
    />
  );
}

/** `attachmentCount` is undefined for a file that cannot hold attachments. */
type Props = { exportFile: ExportFile; attachmentCount: number | undefined };

export function FileContents({ exportFile, attachmentCount }: Props): ReactElement {
  const t = useTranslate();
  const { data, unreadableKeys } = exportFile;
  return (
    <>
      {unreadableKeys.length > 0 && <IncompleteFileNotice keys={unreadableKeys} />}
      <SectionHeader title={t("backup.contents.title")} />
      <ListCard>
        {COUNTED_NAMES.map((name) => (
          <CountRow key={name} label={t(`backup.contents.${name}`)} count={data[name].length} />
        ))}
        {attachmentCount !== undefined && (
          <CountRow label={t("backup.contents.attachments")} count={attachmentCount} />
        )}
      </ListCard>
    </>
  );
}
