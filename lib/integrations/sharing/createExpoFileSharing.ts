import { Directory, File, Paths } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { composeAsync, isAvailableAsync as isMailAvailable } from "expo-mail-composer";
import { shareAsync } from "expo-sharing";

import type { FileSharing } from "@/lib/ports/FileSharing";

const ACTION_VIEW = "android.intent.action.VIEW";
const FLAG_GRANT_READ_URI_PERMISSION = 1;

function findFile(path: string): File | null {
  const file = new File(Paths.document, path);
  return file.exists ? file : null;
}

function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && "code" in error && error.code === code;
}

/** Expo has no code for this exception. It passes the Java class name in the message. */
function isActivityNotFound(error: unknown): boolean {
  return error instanceof Error && error.message.includes("ActivityNotFoundException");
}

export function createExpoFileSharing(): FileSharing {
  return {
    async openFile({ path, mimeType }) {
      const file = findFile(path);
      if (!file) return "fileMissing";
      try {
        // `Linking.openURL` grants no read permission, so a viewer could not open a private file.
        await startActivityAsync(ACTION_VIEW, {
          data: file.contentUri,
          type: mimeType,
          flags: FLAG_GRANT_READ_URI_PERMISSION,
        });
        return "opened";
      } catch (error) {
        if (isActivityNotFound(error)) return "noViewer";
        throw error;
      }
    },

    async shareFile({ path, mimeType }) {
      const file = findFile(path);
      if (!file) return "fileMissing";
      await shareAsync(file.uri, { mimeType });
      return "shared";
    },

    async emailFile({ path }, { subject, body }) {
      const file = findFile(path);
      if (!file) return "fileMissing";
      if (!(await isMailAvailable())) return "noMailApp";
      await composeAsync({ subject, body, attachments: [file.uri] });
      return "composed";
    },

    async saveFile({ path }) {
      const file = findFile(path);
      if (!file) return "fileMissing";
      try {
        await file.copy(await Directory.pickDirectoryAsync());
        return "saved";
      } catch (error) {
        if (hasErrorCode(error, "ERR_PICKER_CANCELLED")) return "cancelled";
        if (hasErrorCode(error, "ERR_DESTINATION_ALREADY_EXISTS")) return "alreadyExists";
        throw error;
      }
    },
  };
}
