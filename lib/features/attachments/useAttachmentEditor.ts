import { useEffect, useRef, useState } from "react";

import {
  discardTemporaryFiles,
  stageAttachments,
  type Refusal,
} from "@/lib/data/records/stageAttachments";
import {
  getAttachmentKey,
  MAX_ATTACHMENT_COUNT,
  type Attachment,
  type AttachmentKind,
} from "@/lib/domain/attachments/attachmentRules";
import { useTranslate } from "@/lib/i18n/useTranslate";
import type { PickedFile } from "@/lib/ports/MediaPicker";

import { useAppDispatch } from "../shell/storeHooks";
import { useAction, type Action } from "../shell/useAction";

export type AttachmentEditor = {
  acceptedKinds: readonly AttachmentKind[];
  attachments: Attachment[];
  isChanged: boolean;
  /** Runs a picker or the camera, and adds the files that it returns. */
  importFiles: Action<[pickFiles: () => Promise<PickedFile[]>]>;
  /** The files of the last import that were not added. */
  refusals: Refusal[];
  removeAttachment: (attachment: Attachment) => void;
};

/** The attachments of an open form. New files stay temporary, and are deleted when it closes. */
export function useAttachmentEditor(
  initialAttachments: Attachment[],
  acceptedKinds: readonly AttachmentKind[],
): AttachmentEditor {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const [attachments, setAttachments] = useState(initialAttachments);
  const [refusals, setRefusals] = useState<Refusal[]>([]);
  /** Null once the form has closed. */
  const stagedUrisRef = useRef<string[] | null>(null);

  useEffect(() => {
    const stagedUris: string[] = [];
    stagedUrisRef.current = stagedUris;
    return () => {
      stagedUrisRef.current = null;
      void dispatch(discardTemporaryFiles(stagedUris));
    };
  }, [dispatch]);

  const importFiles = useAction(
    async (pickFiles: () => Promise<PickedFile[]>) => {
      setRefusals([]);
      const limits = { acceptedKinds, maxCount: MAX_ATTACHMENT_COUNT - attachments.length };
      const result = await dispatch(stageAttachments(await pickFiles(), limits));
      const uris = result.attachments.map(({ uri }) => uri);
      if (!stagedUrisRef.current) return dispatch(discardTemporaryFiles(uris));
      stagedUrisRef.current.push(...uris);
      setAttachments((current) => [...current, ...result.attachments]);
      setRefusals(result.refusals);
    },
    { showsErrorInline: true, describeError: () => t("records.attachments.importFailed") },
  );

  const joinKeys = (list: Attachment[]): string => list.map(getAttachmentKey).join();
  return {
    acceptedKinds,
    attachments,
    isChanged: joinKeys(attachments) !== joinKeys(initialAttachments),
    importFiles,
    refusals,
    removeAttachment: (removed) =>
      setAttachments((current) => current.filter((attachment) => attachment !== removed)),
  };
}
