import type { ReactElement } from "react";

import type { ClinicLink } from "@/lib/contracts/clinicLink";
import { useDocument, useTimeZone, useToday } from "@/lib/features/shell/storeHooks";
import { useTimeFormatter } from "@/lib/features/shell/useTimeFormatter";
import { formatDate, formatNumber, formatRelativeDate } from "@/lib/i18n/format";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { toLocalDateTime, type Instant } from "@/lib/time/zonedTime";
import { Card } from "@/lib/ui/Card";
import { Divider } from "@/lib/ui/Divider";
import { IconTile } from "@/lib/ui/IconTile";
import { Column, Row } from "@/lib/ui/Layout";
import { Pill } from "@/lib/ui/Pill";
import { Text } from "@/lib/ui/Text";
import type { Tone } from "@/lib/ui/theme/colors";

import { buildSyncStatusModel, type SyncStatus } from "./buildSyncStatusModel";
import { RetrySyncButton } from "./RetrySyncButton";
import { useIsOnline } from "./useIsOnline";

const STATUS_TONES: Record<SyncStatus, Tone> = {
  upToDate: "positive",
  sending: "accent",
  paused: "neutral",
  offline: "caution",
  retrying: "caution",
};

function StatusFigure({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Column
      gap={2}
      accessible
      aria-label={`${label}: ${value}`}
      style={{ flexGrow: 1, maxWidth: "100%" }}
    >
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <Text variant="heading">{value}</Text>
    </Column>
  );
}

export function SyncStatusCard({ link }: { link: ClinicLink }): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const timeZone = useTimeZone();
  const formatTime = useTimeFormatter();
  const queue = useDocument("syncQueue");
  const isOnline = useIsOnline();
  const { status, waitingDayCount } = buildSyncStatusModel({ link, queue, today, isOnline });

  function formatLastSync(lastSyncAt: Instant | undefined): string {
    if (!lastSyncAt) return t("clinic.notSyncedYet");
    const { date, time } = toLocalDateTime(Date.parse(lastSyncAt), timeZone);
    return `${formatRelativeDate(date, today, t)}, ${formatTime(time)}`;
  }

  return (
    <Card isHero>
      <Row>
        <IconTile icon="business" size={48} />
        <Column gap={2} isFlexible>
          <Text variant="heading" role="heading">
            {link.clinicName}
          </Text>
          <Text variant="caption" color="secondary">
            {t("clinic.linkedSince", { date: formatDate(link.linkDate, today) })}
          </Text>
        </Column>
      </Row>
      <Column gap={8} align="flex-start" aria-live="polite">
        <Pill tone={STATUS_TONES[status]} label={t(`clinic.status.${status}.label`)} />
        <Text>{t(`clinic.status.${status}.message`)}</Text>
      </Column>
      <Divider />
      <Row isWrapping align="flex-start">
        <StatusFigure label={t("clinic.lastSync")} value={formatLastSync(link.lastSyncAt)} />
        <StatusFigure label={t("clinic.daysWaiting")} value={formatNumber(waitingDayCount)} />
      </Row>
      {status === "retrying" && <RetrySyncButton />}
    </Card>
  );
}
