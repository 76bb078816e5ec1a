import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { Column } from "./Layout";
import { Text } from "./Text";
import { useColors } from "./theme/ThemeContext";

export function LoadingState({ label }: { label: string }): ReactElement {
  const colors = useColors();
  return (
    <Column align="center" aria-live="polite" style={{ paddingVertical: 40 }}>
      <ActivityIndicator color={colors.tones.accent.text} />
      <Text variant="caption" color="secondary" isCentered>
        {label}
      </Text>
    </Column>
  );
}
