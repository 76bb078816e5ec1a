import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { setTipDismissed } from "@/lib/data/tips/tipThunks";
import { useAppDispatch } from "@/lib/features/shell/storeHooks";
import { useAction } from "@/lib/features/shell/useAction";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Card } from "@/lib/ui/Card";
import { IconButton } from "@/lib/ui/IconButton";
import { IconTile } from "@/lib/ui/IconTile";
import { Column, Row } from "@/lib/ui/Layout";
import { useSnackbar } from "@/lib/ui/Snackbar";
import { Text } from "@/lib/ui/Text";

import type { TipModel } from "./buildTipModel";

export function TipCard({ tip }: { tip: TipModel }): ReactElement {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const restoreTip = useAction(() => dispatch(setTipDismissed(tip.id, false)));
  const dismissTip = useAction(async () => {
    await dispatch(setTipDismissed(tip.id, true));
    showSnackbar({
      text: t("tips.dismissed"),
      actions: [{ label: t("common.undo"), onPress: restoreTip.run }],
    });
  });

  return (
    <Card style={styles.card}>
      <IconTile icon="bulb" tone="biologic" />
      <Column gap={2} isFlexible>
        <Row gap={0}>
          <Text variant="bodyStrong" role="heading" style={styles.title}>
            {t("tips.title")}
          </Text>
          <View style={styles.dismissButton}>
            <IconButton
              icon="close"
              color="secondary"
              label={t("tips.dismiss")}
              onPress={dismissTip.run}
            />
          </View>
        </Row>
        <Text variant="caption">{tip.message}</Text>
        <Text variant="caption" color="secondary">
          {tip.evidence}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row" },
  title: { flex: 1 },
  dismissButton: { marginVertical: -14, marginRight: -12 },
});
