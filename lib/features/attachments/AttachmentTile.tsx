import type { ReactElement } from "react";
import { Image, StyleSheet, View } from "react-native";

import { isStaged, type Attachment } from "@/lib/domain/attachments/attachmentRules";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Icon } from "@/lib/ui/Icon";
import { Text } from "@/lib/ui/Text";
import { MIN_TARGET_SIZE, RADII } from "@/lib/ui/theme/metrics";
import { createStyles } from "@/lib/ui/theme/ThemeContext";
import { Touchable } from "@/lib/ui/Touchable";

import { useAttachmentUri } from "./useAttachmentUri";

type Props = {
  attachment: Attachment;
  /** Such as `Photo 2`. */
  label: string;
  onOpen: (() => void) | undefined;
  onRemove: (() => void) | undefined;
};

export function AttachmentTile({ attachment, label, onOpen, onRemove }: Props): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const uri = useAttachmentUri(attachment);
  const isMissing = uri === null;
  const pdfCaption = isStaged(attachment) ? attachment.name : label;

  return (
    <View>
      <Touchable
        aria-label={isMissing ? `${label}, ${t("records.attachments.missing")}` : label}
        disabled={!onOpen}
        onPress={onOpen}
        style={styles.tile}
      >
        {uri && attachment.kind === "image" ? (
          <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
        ) : null}
        {(isMissing || attachment.kind === "pdf") && (
          <>
            <Icon
              name={isMissing ? "alert-circle" : "document"}
              color={isMissing ? "caution" : "biologic"}
              size={28}
            />
            <Text variant="labelStrong" color="secondary" numberOfLines={2} isCentered>
              {isMissing ? t("records.attachments.missing") : pdfCaption}
            </Text>
          </>
        )}
      </Touchable>
      {onRemove && (
        <Touchable
          aria-label={t("records.remove", { name: label })}
          onPress={onRemove}
          style={styles.removeTarget}
        >
          <View style={styles.removeBadge}>
            <Icon name="close" size={16} />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    width: 92,
    height: 116,
    gap: 4,
    padding: 8,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.control,
    overflow: "hidden",
  },
  removeTarget: {
    position: "absolute",
    top: 0,
    right: 0,
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    padding: 4,
    alignItems: "flex-end",
  },
  removeBadge: { padding: 4, borderRadius: RADII.pill, backgroundColor: colors.surface },
}));
