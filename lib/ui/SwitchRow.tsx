import type { ReactElement } from "react";
import { Switch, View } from "react-native";

import { ListRow } from "./ListRow";
import { useColors } from "./theme/ThemeContext";
import { Touchable } from "./Touchable";

type Props = {
  title: string;
  subtitle?: string | undefined;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
};

/** The whole row is the switch, because the system switch alone is under 48 dp. */
export function SwitchRow({
  title,
  subtitle,
  value,
  onChange,
  isDisabled = false,
}: Props): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <ListRow
        title={title}
        subtitle={subtitle}
        trailing={
          <View aria-hidden style={{ pointerEvents: "none" }}>
            <Switch
              value={value}
              disabled={isDisabled}
              thumbColor={colors.onAccent}
              trackColor={{ false: colors.outline, true: colors.accentFill }}
            />
          </View>
        }
      />
    </Touchable>
  );
}
