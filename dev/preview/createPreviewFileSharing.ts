import type { FileSharing } from "@/lib/ports/FileSharing";

import { createDevSetting, createObservable } from "../createObservable";
import { previewFiles } from "./previewFiles";

export const isViewerMissing = createDevSetting("isViewerMissing", false);
export const isMailAppMissing = createDevSetting("isMailAppMissing", false);

/** The report that `PrintOverlay` shows. */
export const openedReport = createObservable<{ fileName: string; html: string } | null>(null);

const HTML_PREFIX = "<!doctype html>";

function downloadFile(content: Blob, fileName: string): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(content);
  link.download = fileName;
  link.click();
}

/** Shows a report from the preview's printer, and downloads any other file. */
async function presentFile<Result extends string>(
  path: string,
  result: Result,
): Promise<Result | "fileMissing"> {
  const content = await previewFiles.readFile(path);
  if (!content) return "fileMissing";
  const fileName = path.slice(path.indexOf("/") + 1);
  if ((await content.slice(0, HTML_PREFIX.length).text()) === HTML_PREFIX) {
    openedReport.setValue({ fileName, html: await content.text() });
  } else {
    downloadFile(content, fileName);
  }
  return result;
}

export function createPreviewFileSharing(): FileSharing {
  return {
    openFile: async ({ path }) =>
      isViewerMissing.getValue() ? "noViewer" : presentFile(path, "opened"),
    shareFile: ({ path }) => presentFile(path, "shared"),
    emailFile: async ({ path }) =>
      isMailAppMissing.getValue() ? "noMailApp" : presentFile(path, "composed"),
    saveFile: ({ path }) => presentFile(path, "saved"),
  };
}
