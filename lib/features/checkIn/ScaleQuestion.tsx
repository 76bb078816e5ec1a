import type { ReactElement, ReactNode } from "react";

import { getStepLabels } from "@/lib/features/shell/getStepLabels";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Column, Row } from "@/lib/ui/Layout";
import { ScaleInput } from "@/lib/ui/ScaleInput";
import { Text } from "@/lib/ui/Text";

import { describeCustomValue } from "./answerLevels";

type Props = {
  label: string;
  value: number | null;
  onChange: (value: number) => void;
  /** Shown before the value. */
  children?: ReactNode;
};

export function ScaleQuestion({ label, value, onChange, children }: Props): ReactElement {
  const t = useTranslate();
  return (
    <Column gap={8}>
      <Row gap={8}>
        <Text variant="heading" role="heading" style={{ flex: 1 }}>
          {label}
        </Text>
        {children}
        <Text
          variant={value === null ? "caption" : "heading"}
          color={value === null ? "secondary" : "primary"}
          aria-live="polite"
        >
          {describeCustomValue("scale", value, t)}
        </Text>
      </Row>
      <ScaleInput
        label={label}
        value={value}
        max={10}
        onChange={onChange}
        {...getStepLabels(label, t)}
      />
    </Column>
  );
}
