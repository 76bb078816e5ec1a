import { useEffect, useState } from "react";

import {
  getAttachmentKey,
  isStaged,
  type Attachment,
} from "@/lib/domain/attachments/attachmentRules";

import { useServices } from "../shell/useServices";

/** Undefined while loading. Null when the file is missing, as after a restore from JSON alone. */
export function useAttachmentUri(attachment: Attachment): string | null | undefined {
  const { mediaStore } = useServices();
  const [lookup, setLookup] = useState<{ path: string; uri: string | null }>();
  const path = isStaged(attachment) ? null : attachment.path;

  useEffect(() => {
    if (path === null) return;
    mediaStore.getUri(path).then(
      (uri) => setLookup({ path, uri }),
      () => setLookup({ path, uri: null }),
    );
  }, [mediaStore, path]);

  if (path === null) return getAttachmentKey(attachment);
  return lookup?.path === path ? lookup.uri : undefined;
}
