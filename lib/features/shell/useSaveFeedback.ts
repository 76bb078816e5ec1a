import { useSnackbar, type SnackbarMessage } from "@/lib/ui/Snackbar";

import { useServices } from "./useServices";

/** Returns the function to call once a save is durable. It plays a haptic and shows `message`. */
export function useSaveFeedback(): (message?: SnackbarMessage) => void {
  const { haptics } = useServices();
  const showSnackbar = useSnackbar();
  return (message) => {
    haptics.playSuccess();
    showSnackbar(message ?? null);
  };
}
