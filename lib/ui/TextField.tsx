import { useState, type ReactElement, type Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";

import { Field, type FieldText } from "./Field";
import { MIN_TARGET_SIZE, RADII } from "./theme/metrics";
import { createStyles, useColors } from "./theme/ThemeContext";
import { TYPOGRAPHY } from "./theme/typography";

export type TextFieldProps = FieldText & Omit<TextInputProps, "style"> & { ref?: Ref<TextInput> };

export function TextField({ label, hint, error, ...props }: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.tones.accent.text}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          props.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          props.onBlur?.(event);
        }}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      />
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  input: {
    ...TYPOGRAPHY.body,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderRadius: RADII.control,
    borderWidth: 1.5,
    borderColor: colors.border,
    outlineStyle: "solid",
    outlineWidth: 0,
    color: colors.text,
    backgroundColor: colors.control,
  },
  multiline: { minHeight: 96, textAlignVertical: "top" },
  focused: { borderColor: colors.tones.accent.text },
  invalid: { borderColor: colors.tones.critical.text },
}));
