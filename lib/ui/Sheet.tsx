import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { Keyboard, Modal, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "./IconButton";
import { Row } from "./Layout";
import { Text } from "./Text";
import { GAP, RADII, SCREEN_INSET } from "./theme/metrics";
import { createStyles } from "./theme/ThemeContext";

type Props = { title: string; closeLabel: string; onClose: () => void; children: ReactNode };

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function Handle(): ReactElement {
  return <View style={useStyles().handle} />;
}

/**
 * Open while it is mounted. The `Modal` gives it Android Back and keeps TalkBack inside it. Text is
 * typed on a screen, not in a sheet, where the keyboard would leave too little room.
 */
export function Sheet({ title, closeLabel, onClose, children }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <GestureHandlerRootView>
        <BottomSheet
          // By default, TalkBack announces the sheet, its background and its handle as sliders.
          accessible={false}
          accessibilityLabel={null}
          accessibilityRole={null}
          backgroundComponent={Background}
          handleComponent={Handle}
          enablePanDownToClose
          topInset={insets.top + SCREEN_INSET}
          onClose={onClose}
          backdropComponent={Backdrop}
        >
          <BottomSheetScrollView
            contentContainerStyle={{
              gap: GAP,
              paddingHorizontal: SCREEN_INSET,
              paddingBottom: insets.bottom + SCREEN_INSET,
            }}
          >
            <Row style={styles.header}>
              <Text variant="value" role="heading" style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" color="secondary" label={closeLabel} onPress={onClose} />
            </Row>
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  background: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADII.tabBar,
    borderTopRightRadius: RADII.tabBar,
  },
  handle: {
    alignSelf: "center",
    width: 32,
    height: 4,
    margin: 10,
    borderRadius: RADII.pill,
    backgroundColor: colors.outline,
  },
  header: { marginRight: -GAP, marginBottom: -4 },
  title: { flex: 1 },
}));
