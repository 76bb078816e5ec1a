import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";

import type { PdfPrinter, PrintJob } from "@/lib/ports/PdfPrinter";
import { withTimeout } from "@/lib/time/withTimeout";

/** The print WebView has no failure callback for a page that never finishes loading. */
export const PRINT_TIMEOUT_MS = 120_000;
/** Without it, the system font scale would change the layout of the pages. */
const TEXT_ZOOM_PERCENT = 100;

async function printToDocumentDirectory({ html, paperSize, path }: PrintJob): Promise<void> {
  const { uri } = await withTimeout(
    printToFileAsync({ html, ...paperSize, textZoom: TEXT_ZOOM_PERCENT }),
    PRINT_TIMEOUT_MS,
  );
  const printedFile = new File(uri);
  try {
    if (printedFile.size === 0) throw new Error("printToFileAsync wrote an empty file: size=0");
    const destination = new File(Paths.document, path);
    destination.parentDirectory.create({ idempotent: true });
    await printedFile.move(destination, { overwrite: true });
  } catch (error) {
    if (printedFile.exists) printedFile.delete();
    throw error;
  }
}

export function createExpoPdfPrinter(): PdfPrinter {
  return { printToFile: printToDocumentDirectory };
}
