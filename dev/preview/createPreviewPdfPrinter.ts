import type { PdfPrinter } from "@/lib/ports/PdfPrinter";

export function createPreviewPdfPrinter(): PdfPrinter {
  return {};
}
