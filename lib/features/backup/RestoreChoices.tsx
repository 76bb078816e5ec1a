import type { ReactElement } from "react";

import type { Snapshot } from "@/lib/domain/backup/snapshotRetention";
import { formatFullDate, formatNumber } from "@/lib/i18n/format";
import type { Translate } from "@/lib/i18n/translate";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Card } from "@/lib/ui/Card";
import { EmptyState } from "@/lib/ui/EmptyState";
import { ListCard } from "@/lib/ui/ListCard";
import { ListRow } from "@/lib/ui/ListRow";
import { SectionHeader } from "@/lib/ui/SectionHeader";
import { Text } from "@/lib/ui/Text";

import { useSnapshots } from "./useSnapshots";

function describeSnapshot({ recordCount, isComplete }: Snapshot, t: Translate): string {
  const records = t("backup.restore.snapshots.recordCount", {
    count: recordCount,
    value: formatNumber(recordCount),
  });
  return isComplete ? records : t("backup.restore.snapshots.partial", { records });
}

type Props = { onChooseSnapshot: (snapshot: Snapshot) => void };

export function RestoreChoices({ onChooseSnapshot }: Props): ReactElement {
  const t = useTranslate();
  const snapshots = useSnapshots();
  return (
    <>
      <Card isHero>
        <EmptyState
          icon="folder-open"
          title={t("backup.restore.heading")}
          message={t("backup.restore.introduction")}
        />
      </Card>
      {snapshots.length > 0 && (
        <>
          <SectionHeader title={t("backup.restore.snapshots.title")} />
          <ListCard>
            {snapshots.map((snapshot) => (
              <ListRow
                key={`${snapshot.historyId} ${snapshot.date}`}
                icon="time"
                title={t("backup.restore.sources.snapshot", {
                  date: formatFullDate(snapshot.date),
                })}
                subtitle={describeSnapshot(snapshot, t)}
                onPress={() => onChooseSnapshot(snapshot)}
              />
            ))}
          </ListCard>
          <Text variant="caption" color="secondary" style={{ paddingHorizontal: 4 }}>
            {t("backup.restore.snapshots.hint")}
          </Text>
        </>
      )}
    </>
  );
}
