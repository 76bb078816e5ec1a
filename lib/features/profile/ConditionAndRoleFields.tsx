import type { ReactElement } from "react";
import { useController } from "react-hook-form";

import { conditionSchema, roleSchema } from "@/lib/contracts/profile";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { ChoiceRow } from "@/lib/ui/ChoiceRow";
import { Column } from "@/lib/ui/Layout";
import { SegmentedControl } from "@/lib/ui/SegmentedControl";
import { Text } from "@/lib/ui/Text";

import type { ProfileControl } from "./useProfileForm";

export function ConditionAndRoleFields({ control }: { control: ProfileControl }): ReactElement {
  const t = useTranslate();
  const condition = useController({ control, name: "condition" });
  const role = useController({ control, name: "role" });
  return (
    <Column gap={24}>
      <Column role="radiogroup">
        <Text variant="heading" role="heading">
          {t("settings.profile.condition")}
        </Text>
        {conditionSchema.options.map((value) => (
          <ChoiceRow
            key={value}
            role="radio"
            isCard
            title={t(`common.conditions.${value}`)}
            subtitle={t(`settings.profile.conditionHints.${value}`)}
            isSelected={condition.field.value === value}
            onPress={() => condition.field.onChange(value)}
          />
        ))}
      </Column>
      <Column>
        <Text variant="heading" role="heading">
          {t("settings.profile.role")}
        </Text>
        <SegmentedControl
          label={t("settings.profile.role")}
          options={roleSchema.options.map((value) => ({
            value,
            label: t(`settings.profile.roles.${value}`),
          }))}
          value={role.field.value}
          onChange={role.field.onChange}
        />
      </Column>
    </Column>
  );
}
