export type PdfPrinter = object;
