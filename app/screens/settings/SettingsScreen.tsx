import type { ReactElement } from "react";

import type { StackScreenProps } from "@/app/navigation/routeTypes";
import { StackScreen } from "@/app/navigation/StackScreen";
import { AppearanceCard } from "@/lib/features/settings/AppearanceCard";
import { useSettingsSections } from "@/lib/features/settings/useSettingsSections";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Column } from "@/lib/ui/Layout";
import { ListCard } from "@/lib/ui/ListCard";
import { ListRow } from "@/lib/ui/ListRow";
import { SectionHeader } from "@/lib/ui/SectionHeader";

export function SettingsScreen({ navigation }: StackScreenProps<"Settings">): ReactElement {
  const t = useTranslate();
  return (
    <StackScreen title={t("common.settings")}>
      {useSettingsSections().map(({ title, rows }) => (
        <Column key={title}>
          <SectionHeader title={title} />
          <ListCard>
            {rows.map(({ destination, ...row }) => (
              <ListRow key={row.title} {...row} onPress={() => navigation.navigate(destination)} />
            ))}
          </ListCard>
        </Column>
      ))}
      <AppearanceCard />
    </StackScreen>
  );
}
