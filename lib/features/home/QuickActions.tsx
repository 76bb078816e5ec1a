import { useState, type ReactElement } from "react";

import type { StoolEntry } from "@/lib/contracts/checkIn";
import { useScoredDay } from "@/lib/features/scores/useScoredDays";
import { useToday } from "@/lib/features/shell/storeHooks";
import { useTimeFormatter } from "@/lib/features/shell/useTimeFormatter";
import { StoolEntrySheet } from "@/lib/features/stoolLog/StoolEntrySheet";
import { useLogStool } from "@/lib/features/stoolLog/useLogStool";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Card } from "@/lib/ui/Card";
import { Icon, type IconName } from "@/lib/ui/Icon";
import { IconTile } from "@/lib/ui/IconTile";
import { Column, Row } from "@/lib/ui/Layout";
import { Text } from "@/lib/ui/Text";
import { MIN_TARGET_SIZE } from "@/lib/ui/theme/metrics";
import { createStyles } from "@/lib/ui/theme/ThemeContext";

type TileProps = { icon: IconName; title: string; subtitle: string; onPress: () => void };

function ActionTile({ icon, title, subtitle, onPress }: TileProps): ReactElement {
  const styles = useStyles();
  return (
    <Card accessibilityLabel={`${title}, ${subtitle}`} onPress={onPress} style={styles.tile}>
      <IconTile icon={icon} />
      <Column gap={0}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="secondary">
          {subtitle}
        </Text>
      </Column>
    </Card>
  );
}

type Props = { onOpenRestroomCard: () => void; onOpenStoolLog: () => void };

export function QuickActions({ onOpenRestroomCard, onOpenStoolLog }: Props): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const formatTime = useTimeFormatter();
  const { stoolEntries } = useScoredDay(useToday()).day;
  const lastEntry = stoolEntries.at(-1);
  const [openedEntry, setOpenedEntry] = useState<StoolEntry | null>(null);
  const logStool = useLogStool(setOpenedEntry);
  return (
    <Column>
      <Row isWrapping align="stretch">
        <ActionTile
          icon="add"
          title={t("checkIn.stoolLog.log")}
          subtitle={t("checkIn.stoolLog.todayCount", { count: stoolEntries.length })}
          onPress={logStool.run}
        />
        <ActionTile
          icon="card"
          title={t("home.restroom")}
          subtitle={t("home.restroomHint")}
          onPress={onOpenRestroomCard}
        />
      </Row>
      {lastEntry && (
        <Card onPress={onOpenStoolLog} style={styles.logLink}>
          <Text variant="captionStrong">{t("checkIn.stoolLog.title")}</Text>
          <Text variant="caption" color="secondary" style={styles.logHint}>
            {t("home.stoolLogHint", { time: formatTime(lastEntry.time) })}
          </Text>
          <Icon name="chevron-forward" size={18} color="secondary" />
        </Card>
      )}
      {openedEntry && (
        <StoolEntrySheet openedEntry={openedEntry} onClose={() => setOpenedEntry(null)} />
      )}
    </Column>
  );
}

const useStyles = createStyles(() => ({
  tile: {
    flexGrow: 1,
    minWidth: "45%",
    padding: 12,
    gap: 10,
    flexDirection: "row",
    alignItems: "center",
  },
  logLink: {
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: 8,
    flexDirection: "row",
    alignItems: "center",
  },
  logHint: { flex: 1 },
}));
