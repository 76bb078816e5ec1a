import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/lib/ui/Button";
import type { IconName } from "@/lib/ui/Icon";

type Props = { label: string; icon?: IconName; onPress: () => void };

/** A text button beneath a card's fields, aligned with their labels. */
export function InlineButton({ icon = "add", ...props }: Props): ReactElement {
  return (
    <View style={styles.container}>
      <Button variant="text" icon={icon} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: "flex-start", marginHorizontal: -8, marginVertical: -10 },
});
