import { isStaged, type Attachment } from "@/lib/domain/attachments/attachmentRules";

import { runTransaction } from "../storage/runTransaction";
import type { Transaction } from "../storage/Transaction";
import type { AppThunk } from "../store";

/** Stages the record with `paths`, and resolves to the paths that it had before. */
type WriteRecord = (transaction: Transaction, paths: string[]) => Promise<readonly string[]>;

/** A failure is reported and not thrown, because it does not change the outcome of the write. */
function removeFiles(paths: readonly string[]): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { mediaStore, crashReporter }) => {
    for (const path of paths) {
      await mediaStore.remove(path).catch((error) => crashReporter.reportError(error));
    }
  };
}

/**
 * Saves the staged files, then commits the record, then removes the files that it dropped. In this
 * order a record never points to a missing file. A failure removes the files that were just saved.
 */
export function commitWithAttachments(
  attachments: readonly Attachment[],
  writeRecord: WriteRecord,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { mediaStore }) => {
    const paths: string[] = [];
    const newPaths: string[] = [];
    try {
      for (const attachment of attachments) {
        const path = isStaged(attachment) ? await mediaStore.save(attachment.uri) : attachment.path;
        paths.push(path);
        if (isStaged(attachment)) newPaths.push(path);
      }
      const previousPaths = await dispatch(
        runTransaction((transaction) => writeRecord(transaction, paths)),
      );
      await dispatch(removeFiles(previousPaths.filter((path) => !paths.includes(path))));
    } catch (error) {
      await dispatch(removeFiles(newPaths));
      throw error;
    }
  };
}
