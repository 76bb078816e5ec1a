import type { ReactElement, ReactNode } from "react";
import { Modal, View } from "react-native";

import { Card } from "@/lib/ui/Card";
import { Row } from "@/lib/ui/Layout";
import { Text } from "@/lib/ui/Text";
import { createStyles } from "@/lib/ui/theme/ThemeContext";

type Props = { title: string; children: ReactNode; buttons: ReactNode };

/** Stands in for a dialog that Android draws. */
export function SystemDialog({ title, children, buttons }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Modal transparent>
      <View style={styles.scrim}>
        <Card style={styles.dialog}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {children}
          <Row gap={4} justify="flex-end" isWrapping>
            {buttons}
          </Row>
        </Card>
      </View>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  scrim: { flex: 1, justifyContent: "center", padding: 24, backgroundColor: colors.scrim },
  dialog: { width: "100%", maxWidth: 420, alignSelf: "center", padding: 20, paddingBottom: 8 },
}));
