import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

import { useSnackbar } from "@/lib/ui/Snackbar";

/** For a screen whose snackbar opens a sheet, which it cannot show once another screen is on top. */
export function useHideSnackbarOnBlur(): void {
  const showSnackbar = useSnackbar();
  useFocusEffect(useCallback(() => () => showSnackbar(null), [showSnackbar]));
}
