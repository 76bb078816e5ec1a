import type { PdfPrinter, PrintJob } from "@/lib/ports/PdfPrinter";

import type { FakeMediaStore } from "./FakeMediaStore";

/** Stores the HTML of each job as its file. A test can replace `renderPdf` with a real printer. */
export class FakePdfPrinter implements PdfPrinter {
  readonly jobs: PrintJob[] = [];
  renderPdf = async (job: PrintJob): Promise<Uint8Array> => Uint8Array.from(Buffer.from(job.html));

  constructor(private readonly mediaStore: FakeMediaStore) {}

  async printToFile(job: PrintJob): Promise<void> {
    this.jobs.push(job);
    this.mediaStore.files.set(job.path, await this.renderPdf(job));
  }
}
