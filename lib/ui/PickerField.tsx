import type { ReactElement } from "react";

import { Field, type FieldText } from "./Field";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { MIN_TARGET_SIZE, RADII } from "./theme/metrics";
import { createStyles } from "./theme/ThemeContext";
import { Touchable } from "./Touchable";

type Props = FieldText & { valueText: string; icon?: IconName; onPress: () => void };

/** A field whose value is chosen in a dialog or a sheet. */
export function PickerField({
  valueText,
  icon = "chevron-down",
  onPress,
  ...fieldText
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Field {...fieldText}>
      <Touchable
        aria-label={`${fieldText.label}: ${valueText}`}
        onPress={() => onPress()}
        style={[styles.control, fieldText.error !== undefined && styles.invalid]}
      >
        <Text style={styles.value}>{valueText}</Text>
        <Icon name={icon} size={18} color="secondary" />
      </Touchable>
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  control: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 14,
    paddingVertical: 8,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    borderRadius: RADII.control,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.control,
  },
  invalid: { borderColor: colors.tones.critical.text },
  value: { flex: 1 },
}));
