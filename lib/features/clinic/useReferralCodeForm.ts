import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useForm, type Control } from "react-hook-form";
import { z } from "zod";

import { referralCodeSchema } from "@/lib/contracts/clinicApi";
import { redeemReferralCode } from "@/lib/data/sync/clinicLinkThunks";
import { useAppDispatch } from "@/lib/features/shell/storeHooks";
import { useSaveFeedback } from "@/lib/features/shell/useSaveFeedback";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { useSnackbar } from "@/lib/ui/Snackbar";

const formSchema = z.object({ code: referralCodeSchema });

type ReferralCodeForm = {
  control: Control<{ code: string }>;
  isDirty: boolean;
  /** Resolves to true once the phone has a link: the new one, or an earlier one that it missed. */
  submitCode: () => Promise<boolean>;
  /** Why the last attempt failed, when the code itself was not the cause. */
  failureMessage: string | undefined;
};

export function useReferralCodeForm(): ReferralCodeForm {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const confirmSave = useSaveFeedback();
  const showSnackbar = useSnackbar();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(formSchema, { error: () => t("clinic.code.malformed") }),
    defaultValues: { code: "" },
  });
  const { mutateAsync, data } = useMutation({
    mutationFn: (code: string) => dispatch(redeemReferralCode(code)),
  });

  async function redeemCode(code: string): Promise<boolean> {
    const outcome = await mutateAsync(code);
    const { status } = outcome;
    if (status === "linked") {
      confirmSave({ text: t("clinic.code.linked", { clinicName: outcome.link.clinicName }) });
      return true;
    }
    if (status === "alreadyLinked" && outcome.link) {
      showSnackbar({ text: t("clinic.code.phoneLinked", { clinicName: outcome.link.clinicName }) });
      return true;
    }
    if (status === "invalid" || status === "expired" || status === "alreadyLinked") {
      setError("code", { message: t(`clinic.code.${status}`) });
    }
    return false;
  }

  async function submitCode(): Promise<boolean> {
    let isLinked = false;
    await handleSubmit(async ({ code }) => {
      isLinked = await redeemCode(code);
    })();
    return isLinked;
  }

  function describeFailure(): string | undefined {
    switch (data?.status) {
      case "rateLimited":
        return t("clinic.code.rateLimited", { count: data.retryAfterMinutes });
      case "offline":
      case "failed":
      case "deletionPending":
        return t(`clinic.code.${data.status}`);
      case "notConfigured":
        return t("clinic.unavailable.message");
      default:
        return undefined;
    }
  }

  return { control, isDirty: formState.isDirty, submitCode, failureMessage: describeFailure() };
}
