import { useRef, useState } from "react";

import { UnreadableDataError, ValueTooLargeError } from "@/lib/data/storage/storageErrors";
import type { Translate } from "@/lib/i18n/translate";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { useSnackbar } from "@/lib/ui/Snackbar";

import { useServices } from "./useServices";

export type Action<Parameters extends unknown[]> = {
  /** Does nothing while an earlier call is pending, so a double tap acts once. */
  run: (...parameters: Parameters) => void;
  isPending: boolean;
  /** The message of the last call, if it failed. */
  errorMessage: string | undefined;
};

type ActionOptions = {
  /** A form shows `errorMessage` beside its Save button. Other actions get a snackbar. */
  showsErrorInline?: boolean;
  /** Returns the message for an error. The default describes a failed save. */
  describeError?: (error: unknown) => string;
};

export function describeSaveError(error: unknown, t: Translate): string {
  if (error instanceof UnreadableDataError) return t("common.errors.unreadable");
  if (error instanceof ValueTooLargeError) return t("common.errors.tooLarge");
  return t("common.errors.saveFailed");
}

/** Runs asynchronous work from a tap, and tells the user when it fails. */
export function useAction<Parameters extends unknown[]>(
  performAction: (...parameters: Parameters) => Promise<unknown>,
  { showsErrorInline = false, describeError }: ActionOptions = {},
): Action<Parameters> {
  const t = useTranslate();
  const showSnackbar = useSnackbar();
  const { crashReporter } = useServices();
  const isRunningRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function runAction(...parameters: Parameters): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    setErrorMessage(undefined);
    try {
      await performAction(...parameters);
    } catch (error) {
      crashReporter.reportError(error);
      const text = describeError?.(error) ?? describeSaveError(error, t);
      setErrorMessage(text);
      if (!showsErrorInline) showSnackbar({ text });
    } finally {
      isRunningRef.current = false;
      setIsPending(false);
    }
  }

  return { run: (...parameters) => void runAction(...parameters), isPending, errorMessage };
}
