import type { PdfPrinter } from "@/lib/ports/PdfPrinter";

import { createDevSetting } from "../createObservable";
import { previewFiles } from "./previewFiles";

export const printerMode = createDevSetting<"works" | "slow" | "fails">("printerMode", "works");

const SLOW_PRINT_DURATION_MS = 6000;

/** A page cannot write a PDF, so the file holds the HTML, and `PrintOverlay` prints it. */
export function createPreviewPdfPrinter(): PdfPrinter {
  return {
    async printToFile({ html, path }) {
      const mode = printerMode.getValue();
      if (mode === "fails") throw new Error("Print failed: printerMode=fails");
      if (mode === "slow") {
        await new Promise((resolve) => setTimeout(resolve, SLOW_PRINT_DURATION_MS));
      }
      await previewFiles.writeFile(path, new Blob([html], { type: "text/html" }));
    },
  };
}
