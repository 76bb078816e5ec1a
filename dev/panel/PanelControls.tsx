import type { ReactElement, ReactNode } from "react";

import { Card } from "@/lib/ui/Card";
import { Chip } from "@/lib/ui/Chip";
import { Field } from "@/lib/ui/Field";
import { Row } from "@/lib/ui/Layout";
import { SwitchRow } from "@/lib/ui/SwitchRow";
import { Text } from "@/lib/ui/Text";

import { useObservable, type Observable } from "../createObservable";
import { simulateForeground } from "../devSettings";

export function PanelSection(props: { title: string; children: ReactNode }): ReactElement {
  return (
    <Card style={{ gap: 4 }}>
      <Text variant="heading">{props.title}</Text>
      {props.children}
    </Card>
  );
}

export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row isWrapping gap={0} style={{ columnGap: 8 }}>
      {children}
    </Row>
  );
}

// A change counts as a return to the foreground, as it would after a visit to Android's settings.

export function SettingSwitch(props: {
  title: string;
  setting: Observable<boolean>;
}): ReactElement {
  return (
    <SwitchRow
      title={props.title}
      value={useObservable(props.setting)}
      onChange={(value) => {
        props.setting.setValue(value);
        simulateForeground();
      }}
    />
  );
}

type ChoiceProps<Value> = { label: string; setting: Observable<Value>; values: readonly Value[] };

export function SettingChoice<Value>({ label, setting, values }: ChoiceProps<Value>): ReactElement {
  const selectedValue = useObservable(setting);
  return (
    <Field label={label}>
      <ChipRow>
        {values.map((value) => (
          <Chip
            key={String(value)}
            role="radio"
            label={String(value ?? "default")}
            accessibilityLabel={`${label}: ${value ?? "default"}`}
            isSelected={value === selectedValue}
            onPress={() => {
              setting.setValue(value);
              simulateForeground();
            }}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
