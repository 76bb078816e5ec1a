import { execFileSync } from "node:child_process";

import type { Browser } from "playwright-core";

/** Prints as the phone's WebView does: without scripts, and with the document's own margins. */
export async function printPdf(browser: Browser, html: string): Promise<Uint8Array> {
  const page = await browser.newPage({ javaScriptEnabled: false });
  try {
    await page.setContent(html);
    return await page.pdf({ preferCSSPageSize: true });
  } finally {
    await page.close();
  }
}

/** The text of each page, line by line as it is laid out, with runs of spaces collapsed. */
export function extractPageTexts(pdf: Uint8Array): string[] {
  const text = execFileSync("pdftotext", ["-layout", "-", "-"], { input: pdf, encoding: "utf8" });
  return text.replace(/ +/g, " ").split("\f").slice(0, -1);
}

/** The width and height of the first page, in whole points. */
export function readPageSize(pdf: Uint8Array): number[] {
  const info = execFileSync("pdfinfo", ["-"], { input: pdf, encoding: "utf8" });
  const [, ...lengths] = /Page size: +([\d.]+) x ([\d.]+)/.exec(info) ?? [];
  return lengths.map((length) => Math.round(Number(length)));
}
