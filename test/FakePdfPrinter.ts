import type { PdfPrinter } from "@/lib/ports/PdfPrinter";

export class FakePdfPrinter implements PdfPrinter {}
