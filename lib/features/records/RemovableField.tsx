import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { useTranslate } from "@/lib/i18n/useTranslate";
import { IconButton } from "@/lib/ui/IconButton";
import { Column, Row } from "@/lib/ui/Layout";
import { TYPOGRAPHY } from "@/lib/ui/theme/typography";

type Props = { name: string; onRemove: () => void; children: ReactNode };

const LABEL_GAP = 6;

/** A labeled field with a remove button, which is level with the input and not with its label. */
export function RemovableField({ name, onRemove, children }: Props): ReactElement {
  const t = useTranslate();
  const labelHeight = TYPOGRAPHY.captionStrong.lineHeight * useWindowDimensions().fontScale;
  return (
    <Row gap={0} align="flex-start">
      <Column gap={8} isFlexible>
        {children}
      </Column>
      <View style={{ marginTop: labelHeight + LABEL_GAP, marginRight: -12 }}>
        <IconButton
          icon="close"
          color="secondary"
          label={t("records.remove", { name })}
          onPress={onRemove}
        />
      </View>
    </Row>
  );
}
