import type { PaperSize } from "@/lib/contracts/report";

export type PrintJob = {
  /** A complete document. It is rendered without scripts, and its `@page` rule sets the margins. */
  html: string;
  paperSize: PaperSize;
  /** Where the PDF is stored, relative to the document directory. */
  path: string;
};

export type PdfPrinter = {
  /** Resolves once the complete PDF is at `path`. A rejection leaves nothing there. */
  printToFile(job: PrintJob): Promise<void>;
};
