import type { ReactElement } from "react";

import { useTranslate } from "@/lib/i18n/useTranslate";
import type { IconName } from "@/lib/ui/Icon";
import { IconTile } from "@/lib/ui/IconTile";
import { Column, Row } from "@/lib/ui/Layout";
import { ListCard } from "@/lib/ui/ListCard";
import { Pill } from "@/lib/ui/Pill";
import { Text } from "@/lib/ui/Text";

import { useDocument } from "../shell/storeHooks";
import { useServices } from "../shell/useServices";

type RowProps = {
  topic: "files" | "clinic" | "wallet" | "crashes";
  icon: IconName;
  status?: "on" | "off" | "paused";
};

function OutgoingDataRow({ topic, icon, status }: RowProps): ReactElement {
  const t = useTranslate();
  return (
    <Row accessible align="flex-start" style={{ paddingVertical: 12 }}>
      <IconTile icon={icon} tone="neutral" />
      <Column gap={2} isFlexible>
        <Row gap={8} justify="space-between" isWrapping>
          <Text variant="bodyStrong">{t(`privacy.outgoing.${topic}.title`)}</Text>
          {status && (
            <Pill
              label={t(`privacy.outgoing.${status}`)}
              tone={status === "on" ? "accent" : "neutral"}
            />
          )}
        </Row>
        <Text variant="caption" color="secondary">
          {t(`privacy.outgoing.${topic}.text`)}
        </Text>
      </Column>
    </Row>
  );
}

export function OutgoingDataCard(): ReactElement {
  const { crashReporter } = useServices();
  const clinicLink = useDocument("clinicLink");
  const linkedStatus = clinicLink?.active ? "on" : "paused";
  return (
    <ListCard>
      <OutgoingDataRow topic="files" icon="share-social" />
      <OutgoingDataRow topic="clinic" icon="business" status={clinicLink ? linkedStatus : "off"} />
      <OutgoingDataRow topic="wallet" icon="wallet" />
      <OutgoingDataRow
        topic="crashes"
        icon="bug"
        status={crashReporter.isEnabled() ? "on" : "off"}
      />
    </ListCard>
  );
}
