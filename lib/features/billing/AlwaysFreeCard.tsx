import type { ReactElement } from "react";

import { useTranslate } from "@/lib/i18n/useTranslate";
import { Card } from "@/lib/ui/Card";
import { IconLine } from "@/lib/ui/IconLine";
import { SectionHeader } from "@/lib/ui/SectionHeader";

const FREE_FEATURES = ["tracking", "records", "pastReports", "data"] as const;

export function AlwaysFreeCard(): ReactElement {
  const t = useTranslate();
  return (
    <>
      <SectionHeader title={t("billing.alwaysFree.title")} />
      <Card>
        {FREE_FEATURES.map((feature) => (
          <IconLine
            key={feature}
            icon="checkmark"
            iconColor="positive"
            text={t(`billing.alwaysFree.${feature}`)}
          />
        ))}
      </Card>
    </>
  );
}
