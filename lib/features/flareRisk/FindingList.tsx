import type { ReactElement } from "react";

import { useTranslate } from "@/lib/i18n/useTranslate";
import { Column } from "@/lib/ui/Layout";
import { ProgressBar } from "@/lib/ui/ProgressBar";
import { Text } from "@/lib/ui/Text";

import type { FlareRiskModel } from "./buildFlareRiskModel";
import type { Finding } from "./describeFindings";

function FindingText({ text, emphasis }: Finding): ReactElement {
  if (emphasis === undefined) return <Text>{text}</Text>;
  const index = text.indexOf(emphasis);
  return (
    <Text>
      {text.slice(0, index)}
      <Text variant="bodyStrong">{emphasis}</Text>
      {text.slice(index + emphasis.length)}
    </Text>
  );
}

/** The sentences that explain the status, and the progress toward enough data. */
export function FindingList({ model }: { model: FlareRiskModel }): ReactElement {
  const t = useTranslate();
  return (
    <>
      <Column gap={4}>
        {model.findings.map((finding) => (
          <FindingText key={finding.text} {...finding} />
        ))}
      </Column>
      {model.progress !== null && (
        <ProgressBar fraction={model.progress} label={t("flareRisk.progress")} />
      )}
    </>
  );
}
