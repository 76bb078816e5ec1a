import { usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";

import { useDiscardConfirmation } from "@/lib/features/shell/useConfirmation";

import { useStackNavigation } from "./Stack";

/**
 * Asks before Back discards unsaved edits. Call the returned function after a save or a delete,
 * just before navigating, to leave without the question.
 */
export function useDiscardGuard(hasUnsavedEdits: boolean): () => void {
  const navigation = useStackNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isReleasedRef = useRef(false);

  usePreventRemove(hasUnsavedEdits, async ({ data }) => {
    if (isReleasedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    isReleasedRef.current = true;
  };
}
