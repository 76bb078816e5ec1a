import type { StoredReport } from "@/lib/contracts/report";

import { updateDocument } from "../storage/runTransaction";
import type { AppThunk } from "../store";

/** The file goes first, so that a failure never leaves a PDF that no screen lists. */
export function deleteReport({ id, filePath }: StoredReport): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { mediaStore }) => {
    await mediaStore.remove(filePath);
    await dispatch(
      updateDocument("reports", (reports) =>
        reports
          .filter((report) => report.id !== id || report.countedFree)
          .map((report) => (report.id === id ? { ...report, filePath: null } : report)),
      ),
    );
  };
}
