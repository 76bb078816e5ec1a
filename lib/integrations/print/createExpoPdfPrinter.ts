import type { PdfPrinter } from "@/lib/ports/PdfPrinter";

export function createExpoPdfPrinter(): PdfPrinter {
  return {};
}
