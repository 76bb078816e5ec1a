import type { ReactElement } from "react";

import { useTranslate } from "@/lib/i18n/useTranslate";
import { ChoiceRow } from "@/lib/ui/ChoiceRow";
import { Column } from "@/lib/ui/Layout";
import { Notice } from "@/lib/ui/Notice";
import { Text } from "@/lib/ui/Text";

const WEARERS = ["patient", "caregiver"] as const;
export type Wearer = (typeof WEARERS)[number];

type Props = { wearer: Wearer | null; onChange: (wearer: Wearer) => void };

/** Health Connect on a caregiver's phone usually holds the caregiver's own data. */
export function WearerQuestion({ wearer, onChange }: Props): ReactElement {
  const t = useTranslate();
  const question = t("wearables.wearer.question");
  return (
    <Column role="radiogroup" aria-label={question} gap={8}>
      <Text variant="heading" role="heading" style={{ padding: 4 }}>
        {question}
      </Text>
      {WEARERS.map((option) => (
        <ChoiceRow
          key={option}
          role="radio"
          isCard
          title={t(`wearables.wearer.options.${option}`)}
          isSelected={option === wearer}
          onPress={() => onChange(option)}
        />
      ))}
      {wearer === "caregiver" && <Notice tone="caution" message={t("wearables.wearer.refusal")} />}
    </Column>
  );
}
