import type { ReactElement } from "react";

import {
  MAX_ATTACHMENT_COUNT,
  MAX_ATTACHMENT_MEGABYTES,
} from "@/lib/domain/attachments/attachmentRules";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Notice } from "@/lib/ui/Notice";

import type { AttachmentEditor } from "./useAttachmentEditor";

/** Says why the last import failed, or names each file that it refused and the reason. */
export function ImportProblemNotice({ editor }: { editor: AttachmentEditor }): ReactElement | null {
  const t = useTranslate();
  const { acceptedKinds, importFiles, refusals } = editor;
  if (importFiles.errorMessage)
    return <Notice tone="critical" message={importFiles.errorMessage} />;
  if (refusals.length === 0) return null;

  const typeReason = acceptedKinds.includes("pdf") ? "unsupportedType" : "notAPhoto";
  const lines = refusals.map(({ name, reason }) =>
    t(`records.attachments.refusals.${reason === "unsupportedType" ? typeReason : reason}`, {
      name,
      megabytes: MAX_ATTACHMENT_MEGABYTES,
      maxCount: MAX_ATTACHMENT_COUNT,
    }),
  );
  return (
    <Notice
      tone="critical"
      title={t("records.attachments.refused", { count: refusals.length })}
      message={lines.join("\n\n")}
    />
  );
}
