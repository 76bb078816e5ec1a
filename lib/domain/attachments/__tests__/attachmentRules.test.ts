import { detectAttachmentKind } from "../attachmentRules";

test.each([
  ["results.pdf", "application/pdf", "pdf"],
  ["download", "application/pdf", "pdf"],
  ["IMG_1.HEIC", "image/heic", "image"],
  ["RESULTS.PDF", "application/octet-stream", "pdf"],
  ["scan.final.jpeg", null, "image"],
  ["pdf", null, null],
  ["letter.pdf", "application/msword", null],
  ["fax.tiff", "image/tiff", null],
  ["clip.mp4", "video/mp4", null],
])("%s with MIME type %s has kind %s", (name, mimeType, expected) => {
  expect(detectAttachmentKind({ name, mimeType })).toBe(expected);
});
