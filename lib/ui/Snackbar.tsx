import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "./Button";
import { Text } from "./Text";
import { GAP, RADII, SCREEN_INSET, TAB_BAR_HEIGHT } from "./theme/metrics";
import { createStyles } from "./theme/ThemeContext";

export type SnackbarMessage = {
  text: string;
  actions?: { label: string; onPress: () => void }[];
};

const DEFAULT_TIMEOUT_MS = 7000;

const SnackbarContext = createContext<(message: SnackbarMessage | null) => void>(() => undefined);

/** Returns the function that shows a message near the bottom. Null hides the current one. */
export function useSnackbar(): (message: SnackbarMessage | null) => void {
  return useContext(SnackbarContext);
}

type ProviderProps = {
  /** Resolves to the time that this user needs to read a message and reach its buttons. */
  getTimeoutMs: (defaultTimeoutMs: number) => Promise<number>;
  children: ReactNode;
};

export function SnackbarProvider({ getTimeoutMs, children }: ProviderProps): ReactElement {
  const styles = useStyles();
  const bottomInset = useSafeAreaInsets().bottom;
  const [message, setMessage] = useState<SnackbarMessage | null>(null);

  useEffect(() => {
    if (!message) return;
    const timer = getTimeoutMs(DEFAULT_TIMEOUT_MS).then((timeoutMs) =>
      setTimeout(() => setMessage(null), timeoutMs),
    );
    return () => void timer.then(clearTimeout);
  }, [message, getTimeoutMs]);

  return (
    <SnackbarContext value={setMessage}>
      {children}
      {message && (
        <KeyboardStickyView
          aria-live="polite"
          collapsable={false}
          offset={{ opened: bottomInset }}
          style={[styles.snackbar, { bottom: bottomInset + TAB_BAR_HEIGHT + 2 * GAP }]}
        >
          <Text style={styles.text}>{message.text}</Text>
          {message.actions?.map(({ label, onPress }) => (
            <Button
              key={label}
              variant="text"
              label={label}
              onPress={() => {
                setMessage(null);
                onPress();
              }}
            />
          ))}
        </KeyboardStickyView>
      )}
    </SnackbarContext>
  );
}

const useStyles = createStyles((colors) => ({
  snackbar: {
    position: "absolute",
    left: SCREEN_INSET,
    right: SCREEN_INSET,
    paddingLeft: 16,
    paddingRight: 8,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.tabBar,
    boxShadow: colors.floatingShadow,
    pointerEvents: "box-none",
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 120, paddingVertical: 14, paddingRight: 8 },
}));
