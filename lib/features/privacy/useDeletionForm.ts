import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type Control } from "react-hook-form";
import { z } from "zod";

import { deleteAllData } from "@/lib/data/deletion/deleteAllData";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { useSnackbar } from "@/lib/ui/Snackbar";

import { useAppDispatch } from "../shell/storeHooks";
import { useAction, type Action } from "../shell/useAction";

type DeletionValues = { confirmation: string };

type DeletionForm = { control: Control<DeletionValues>; label: string; deletion: Action<[]> };

export function useDeletionForm(): DeletionForm {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const keyword = t("privacy.deletion.keyword");
  const schema = z.object({
    // A keyboard may add a space or change the case, and the word is still deliberate.
    confirmation: z
      .string()
      .refine(
        (text) => text.trim().toUpperCase() === keyword,
        t("privacy.deletion.mismatch", { keyword }),
      ),
  });
  const { control, handleSubmit } = useForm<DeletionValues>({
    defaultValues: { confirmation: "" },
    resolver: zodResolver(schema),
  });

  const deletion = useAction(
    handleSubmit(async () => {
      // An earlier message may offer to undo a removal.
      showSnackbar(null);
      const isComplete = await dispatch(deleteAllData());
      if (isComplete) showSnackbar({ text: t("privacy.deletion.done") });
    }),
    { showsErrorInline: true, describeError: () => t("privacy.deletion.failed") },
  );
  return { control, label: t("privacy.deletion.label", { keyword }), deletion };
}
