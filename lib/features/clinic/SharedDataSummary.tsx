import type { ReactElement } from "react";

import { useTranslate } from "@/lib/i18n/useTranslate";
import { ListCard } from "@/lib/ui/ListCard";
import { ListRow } from "@/lib/ui/ListRow";
import { Notice } from "@/lib/ui/Notice";
import { SectionHeader } from "@/lib/ui/SectionHeader";

const SHARED_ITEMS = [
  { name: "score", icon: "pulse" },
  { name: "adherence", icon: "medical" },
  { name: "metrics", icon: "watch" },
  { name: "identity", icon: "key" },
] as const;

/** It must list every field of `DailyAggregate`, because consent is given on it. */
export function SharedDataSummary(): ReactElement {
  const t = useTranslate();
  return (
    <>
      <Notice
        tone="caution"
        title={t("clinic.notMonitored.title")}
        message={t("clinic.notMonitored.message")}
      />
      <SectionHeader title={t("clinic.shared.title")} />
      <ListCard>
        {SHARED_ITEMS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`clinic.shared.${name}.title`)}
            subtitle={t(`clinic.shared.${name}.detail`)}
          />
        ))}
      </ListCard>
      <ListCard>
        <ListRow
          icon="lock-closed"
          tone="positive"
          title={t("clinic.neverShared.title")}
          subtitle={t("clinic.neverShared.detail")}
        />
      </ListCard>
    </>
  );
}
