import type { ReactElement } from "react";

import type { CardLanguage } from "@/lib/contracts/restroomCard";
import { CARD_TEXT } from "@/lib/contracts/restroomCardText";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Icon } from "@/lib/ui/Icon";
import { Column, Row } from "@/lib/ui/Layout";
import { Sheet } from "@/lib/ui/Sheet";
import { Text } from "@/lib/ui/Text";
import { RADII } from "@/lib/ui/theme/metrics";
import { createStyles } from "@/lib/ui/theme/ThemeContext";
import { Touchable } from "@/lib/ui/Touchable";

type Props = {
  languages: CardLanguage[];
  selectedLanguage: CardLanguage;
  onSelect: (language: CardLanguage) => void;
  onClose: () => void;
};

/** Two columns, so that someone in a hurry sees most of the languages without scrolling. */
export function LanguageSheet({
  languages,
  selectedLanguage,
  onSelect,
  onClose,
}: Props): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  return (
    <Sheet title={t("restroomCard.languageTitle")} closeLabel={t("common.close")} onClose={onClose}>
      <Text variant="caption" color="secondary">
        {t("restroomCard.translationNote")}
      </Text>
      <Row role="radiogroup" gap={8} align="stretch" justify="space-between" isWrapping>
        {languages.map((language) => (
          <Touchable
            key={language}
            role="radio"
            aria-checked={language === selectedLanguage}
            onPress={() => onSelect(language)}
            style={[styles.option, language === selectedLanguage && styles.selectedOption]}
          >
            <Column gap={0} align="flex-start" style={styles.names}>
              <Text variant="bodyStrong">{CARD_TEXT[language].name}</Text>
              <Text variant="caption" color="secondary">
                {t(`restroomCard.languages.${language}`)}
              </Text>
            </Column>
            {language === selectedLanguage && <Icon name="checkmark-circle" color="accent" />}
          </Touchable>
        ))}
      </Row>
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  option: {
    minWidth: "48.5%",
    maxWidth: "100%",
    minHeight: 56,
    paddingHorizontal: 12,
    paddingVertical: 6,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADII.control,
    borderWidth: 1.5,
    borderColor: colors.control,
    backgroundColor: colors.control,
  },
  names: { flexGrow: 1, flexShrink: 1 },
  selectedOption: {
    borderColor: colors.tones.accent.text,
    backgroundColor: colors.tones.accent.tint,
  },
}));
