import { useState, type ReactElement, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import type { StoolEntry } from "@/lib/contracts/checkIn";
import { useScoredDay } from "@/lib/features/scores/useScoredDays";
import { useToday } from "@/lib/features/shell/storeHooks";
import { StoolEntrySheet } from "@/lib/features/stoolLog/StoolEntrySheet";
import { useLogStool } from "@/lib/features/stoolLog/useLogStool";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Card } from "@/lib/ui/Card";
import { Icon, type IconName } from "@/lib/ui/Icon";
import { IconButton } from "@/lib/ui/IconButton";
import { IconTile } from "@/lib/ui/IconTile";
import { Column, Row } from "@/lib/ui/Layout";
import { Text } from "@/lib/ui/Text";
import { createStyles } from "@/lib/ui/theme/ThemeContext";
import { Touchable } from "@/lib/ui/Touchable";

const MIN_WIDTH_FOR_ICON_TILES = 384;

type TileProps = {
  icon: IconName;
  title: string;
  subtitle: string;
  onPress: () => void;
  /** A second control at the end of the tile. */
  children?: ReactNode;
};

function ActionTile({ icon, title, subtitle, onPress, children }: TileProps): ReactElement {
  const styles = useStyles();
  const hasRoomForTile = useWindowDimensions().width >= MIN_WIDTH_FOR_ICON_TILES;
  return (
    <Card style={styles.tile}>
      <Touchable
        aria-label={`${title}, ${subtitle}`}
        onPress={() => onPress()}
        style={styles.action}
      >
        {hasRoomForTile ? <IconTile icon={icon} size={32} /> : <Icon name={icon} color="accent" />}
        <Column gap={0} style={styles.labels}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        </Column>
      </Touchable>
      {children}
    </Card>
  );
}

type Props = { onOpenRestroomCard: () => void; onOpenStoolLog: () => void };

export function QuickActions({ onOpenRestroomCard, onOpenStoolLog }: Props): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const { stoolEntries } = useScoredDay(useToday()).day;
  const [openedEntry, setOpenedEntry] = useState<StoolEntry | null>(null);
  const logStool = useLogStool(setOpenedEntry);
  return (
    <>
      <Row isWrapping align="stretch">
        <ActionTile
          icon="add"
          title={t("checkIn.stoolLog.log")}
          subtitle={t("checkIn.stoolLog.todayCount", { count: stoolEntries.length })}
          onPress={logStool.run}
        >
          <View style={styles.logButton}>
            <IconButton
              icon="list"
              color="accent"
              label={t("checkIn.stoolLog.title")}
              onPress={onOpenStoolLog}
            />
          </View>
        </ActionTile>
        <ActionTile
          icon="card"
          title={t("home.restroom")}
          subtitle={t("home.restroomHint")}
          onPress={onOpenRestroomCard}
        />
      </Row>

      {openedEntry && (
        <StoolEntrySheet openedEntry={openedEntry} onClose={() => setOpenedEntry(null)} />
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  tile: { flexGrow: 1, maxWidth: "100%", padding: 0, gap: 0, flexDirection: "row" },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    paddingVertical: 12,
    paddingLeft: 10,
    paddingRight: 6,
    gap: 8,
    flexDirection: "row",
    alignItems: "center",
  },
  labels: { flexShrink: 1 },
  logButton: { justifyContent: "center", borderLeftWidth: 1, borderLeftColor: colors.border },
}));
