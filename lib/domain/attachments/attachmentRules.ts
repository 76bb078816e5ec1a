/** Decimal megabytes, as Android's file picker shows them. */
export const MAX_ATTACHMENT_MEGABYTES = 50;
export const MAX_ATTACHMENT_BYTE_COUNT = MAX_ATTACHMENT_MEGABYTES * 1_000_000;
export const MAX_ATTACHMENT_COUNT = 20;

export type AttachmentKind = "image" | "pdf";

/** A file in `MediaStore`. */
export type StoredAttachment = { kind: AttachmentKind; path: string };
/** A temporary file that belongs to an unsaved form. */
export type StagedAttachment = { kind: AttachmentKind; uri: string; name: string };
export type Attachment = StoredAttachment | StagedAttachment;

const IMAGE_EXTENSIONS = ["jpg", "jpeg", "png", "webp", "heic", "heif", "avif", "gif", "bmp"];

/** The types that Android can decode, which rules out `image/tiff` and `image/svg+xml`. */
export const MIME_TYPES: Record<AttachmentKind, string[]> = {
  image: IMAGE_EXTENSIONS.map((extension) => `image/${extension}`),
  pdf: ["application/pdf"],
};

function getKindByExtension(fileName: string): AttachmentKind | null {
  const extension = /\.([^.]+)$/.exec(fileName)?.[1]?.toLowerCase() ?? "";
  if (extension === "pdf") return "pdf";
  return IMAGE_EXTENSIONS.includes(extension) ? "image" : null;
}

/** Null for any other type. The name decides when a provider reports no specific MIME type. */
export function detectAttachmentKind(file: {
  name: string;
  mimeType: string | null;
}): AttachmentKind | null {
  const mimeType = file.mimeType?.toLowerCase();
  if (!mimeType || mimeType === "application/octet-stream") return getKindByExtension(file.name);
  if (MIME_TYPES.pdf.includes(mimeType)) return "pdf";
  return MIME_TYPES.image.includes(mimeType) ? "image" : null;
}

export function toStoredAttachment(path: string): StoredAttachment {
  return { kind: getKindByExtension(path) ?? "image", path };
}

export function isStaged(attachment: Attachment): attachment is StagedAttachment {
  return "uri" in attachment;
}

export function getAttachmentKey(attachment: Attachment): string {
  return isStaged(attachment) ? attachment.uri : attachment.path;
}
