import {
  detectAttachmentKind,
  MAX_ATTACHMENT_BYTE_COUNT,
  type AttachmentKind,
  type StagedAttachment,
} from "@/lib/domain/attachments/attachmentRules";
import type { MediaPicker, PickedFile } from "@/lib/ports/MediaPicker";

import type { AppThunk } from "../store";

export type RefusalReason = "unsupportedType" | "tooLarge" | "unreadable" | "tooMany";
export type Refusal = { name: string; reason: RefusalReason };
export type StagingResult = { attachments: StagedAttachment[]; refusals: Refusal[] };

type StagingLimits = { acceptedKinds: readonly AttachmentKind[]; maxCount: number };

async function stageFile(
  mediaPicker: MediaPicker,
  file: PickedFile,
  acceptedKinds: readonly AttachmentKind[],
): Promise<StagedAttachment | RefusalReason> {
  const kind = detectAttachmentKind(file);
  if (!kind || !acceptedKinds.includes(kind)) return "unsupportedType";
  if ((file.byteCount ?? 0) > MAX_ATTACHMENT_BYTE_COUNT) return "tooLarge";

  const staging = kind === "pdf" ? mediaPicker.stagePdf(file) : mediaPicker.stageImage(file);
  const staged = await staging.catch(() => null);
  if (!staged) return "unreadable";
  // A cloud provider may report no size, so the copy is measured as well.
  if (staged.byteCount > 0 && staged.byteCount <= MAX_ATTACHMENT_BYTE_COUNT) {
    return { kind, uri: staged.uri, name: file.name };
  }
  await mediaPicker.discardFile(staged.uri);
  return staged.byteCount === 0 ? "unreadable" : "tooLarge";
}

/** Stages the acceptable `files` one at a time, which bounds the memory that decoding takes. */
export function stageAttachments(
  files: readonly PickedFile[],
  { acceptedKinds, maxCount }: StagingLimits,
): AppThunk<Promise<StagingResult>> {
  return async (dispatch, _getState, { mediaPicker }) => {
    const attachments: StagedAttachment[] = [];
    const refusals: Refusal[] = [];
    for (const file of files) {
      const hasRoom = attachments.length < maxCount;
      const outcome = hasRoom ? await stageFile(mediaPicker, file, acceptedKinds) : "tooMany";
      if (typeof outcome === "string") refusals.push({ name: file.name, reason: outcome });
      else attachments.push(outcome);
    }
    // The pickers' own copies still hold the location of each photo.
    await dispatch(discardTemporaryFiles(files.map(({ uri }) => uri)));
    return { attachments, refusals };
  };
}

export function discardTemporaryFiles(uris: readonly string[]): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { mediaPicker, crashReporter }) => {
    for (const uri of uris) {
      await mediaPicker.discardFile(uri).catch((error) => crashReporter.reportError(error));
    }
  };
}
