import type { ReactElement } from "react";

import { HEALTH_METRICS, type WearableLink } from "@/lib/contracts/health";
import { useTimeZone, useToday } from "@/lib/features/shell/storeHooks";
import { useTimeFormatter } from "@/lib/features/shell/useTimeFormatter";
import { formatRelativeDate } from "@/lib/i18n/format";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { toLocalDateTime } from "@/lib/time/zonedTime";
import { Button } from "@/lib/ui/Button";
import { Card } from "@/lib/ui/Card";
import { EmptyState } from "@/lib/ui/EmptyState";
import { IconTile } from "@/lib/ui/IconTile";
import { Column, Row } from "@/lib/ui/Layout";
import { Notice } from "@/lib/ui/Notice";
import { Text } from "@/lib/ui/Text";

import type { WearableActions } from "./useWearableActions";

type Props = { link: WearableLink; actions: WearableActions };

function useLastReadText({ lastReadAt }: WearableLink): string {
  const t = useTranslate();
  const today = useToday();
  const timeZone = useTimeZone();
  const formatTime = useTimeFormatter();
  if (!lastReadAt) return t("wearables.status.neverRead");
  const { date, time } = toLocalDateTime(Date.parse(lastReadAt), timeZone);
  return t("wearables.status.lastRead", {
    date: formatRelativeDate(date, today, t),
    time: formatTime(time),
  });
}

export function LinkStatusCard({ link, actions }: Props): ReactElement {
  const t = useTranslate();
  const lastReadText = useLastReadText(link);
  const isReading = actions.link.isPending || actions.read.isPending;

  if (link.grantedMetrics.length === 0) {
    return (
      <Card>
        <EmptyState
          icon="lock-closed"
          tone="caution"
          title={t("wearables.revoked.title")}
          message={t("wearables.revoked.message")}
        >
          <Button
            label={t("wearables.revoked.allow")}
            isPending={actions.link.isPending}
            onPress={actions.link.run}
          />
        </EmptyState>
      </Card>
    );
  }

  return (
    <Card isHero>
      <Row>
        <IconTile icon="watch" size={48} />
        <Column gap={2} isFlexible aria-live="polite">
          <Text variant="heading" role="heading">
            {t("wearables.status.title", {
              count: link.grantedMetrics.length,
              total: HEALTH_METRICS.length,
            })}
          </Text>
          <Text variant="caption" color="secondary">
            {lastReadText}
          </Text>
        </Column>
      </Row>
      {link.hasReadError && <Notice tone="caution" message={t("wearables.status.readError")} />}
      <Text variant="caption" color="secondary">
        {t(
          link.canReadInBackground === false
            ? "wearables.status.foregroundOnly"
            : "wearables.status.schedule",
        )}
      </Text>
      <Row gap={8} isWrapping>
        <Button
          isFlexible
          label={t(isReading ? "wearables.status.reading" : "wearables.status.read")}
          isPending={isReading}
          onPress={actions.read.run}
        />
        <Button
          isFlexible
          variant="secondary"
          label={t("wearables.status.permissions")}
          onPress={actions.openSettings}
        />
      </Row>
    </Card>
  );
}
