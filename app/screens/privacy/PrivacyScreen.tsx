import type { ReactElement } from "react";

import type { StackScreenProps } from "@/app/navigation/routeTypes";
import { StackScreen } from "@/app/navigation/StackScreen";
import { BackupStatusCard } from "@/lib/features/backup/BackupStatusCard";
import { OutgoingDataCard } from "@/lib/features/privacy/OutgoingDataCard";
import { PendingDeletionNotice } from "@/lib/features/privacy/PendingDeletionNotice";
import { StoredDataCard } from "@/lib/features/privacy/StoredDataCard";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { ListCard } from "@/lib/ui/ListCard";
import { ListRow } from "@/lib/ui/ListRow";
import { SectionHeader } from "@/lib/ui/SectionHeader";

export function PrivacyScreen({ navigation }: StackScreenProps<"Privacy">): ReactElement {
  const t = useTranslate();
  return (
    <StackScreen title={t("privacy.title")}>
      <PendingDeletionNotice />
      <BackupStatusCard onBackUp={() => navigation.navigate("Export", { kind: "backup" })} />
      <ListCard>
        <ListRow
          icon="folder-open"
          title={t("privacy.restore")}
          subtitle={t("privacy.restoreHint")}
          onPress={() => navigation.navigate("Restore")}
        />
        <ListRow
          icon="code-slash"
          title={t("privacy.exportJson")}
          subtitle={t("privacy.exportJsonHint")}
          onPress={() => navigation.navigate("Export", { kind: "json" })}
        />
      </ListCard>
      <SectionHeader title={t("privacy.stored.title")} />
      <StoredDataCard />
      <SectionHeader title={t("privacy.outgoing.title")} />
      <OutgoingDataCard />
      <ListCard>
        <ListRow
          icon="document-text"
          title={t("privacy.policy.title")}
          onPress={() => navigation.navigate("PrivacyPolicy")}
        />
        <ListRow
          icon="trash"
          tone="critical"
          title={t("privacy.deletion.title")}
          subtitle={t("privacy.deletion.hint")}
          onPress={() => navigation.navigate("DeleteData")}
        />
      </ListCard>
    </StackScreen>
  );
}
