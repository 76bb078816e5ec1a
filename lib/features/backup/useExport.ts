import { useEffect, useState } from "react";

import { createExport, type CreatedExport, type ExportKind } from "@/lib/data/backup/createExport";

import { useAppDispatch } from "../shell/storeHooks";
import { useServices } from "../shell/useServices";

type ExportState =
  | { status: "preparing"; fraction: number }
  | { status: "ready"; createdExport: CreatedExport }
  | { status: "failed"; error: unknown };

const MIN_PROGRESS_STEP = 0.01;
const INITIAL_STATE: ExportState = { status: "preparing", fraction: 0 };

/** Creates the file when the screen opens, and stops when it closes. */
export function useExport(kind: ExportKind): { state: ExportState; retryExport: () => void } {
  const dispatch = useAppDispatch();
  const { crashReporter } = useServices();
  const [state, setState] = useState(INITIAL_STATE);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCancelled = false;
    let shownFraction = 0;
    function reportProgress(fraction: number): void {
      if (isCancelled) throw new Error(`Export cancelled: fraction=${fraction}`);
      // Thousands of reports would each render the screen.
      if (fraction - shownFraction < MIN_PROGRESS_STEP) return;
      shownFraction = fraction;
      setState({ status: "preparing", fraction });
    }
    dispatch(createExport(kind, reportProgress)).then(
      (createdExport) => setState({ status: "ready", createdExport }),
      (error: unknown) => {
        if (isCancelled) return;
        crashReporter.reportError(error);
        setState({ status: "failed", error });
      },
    );
    return () => {
      isCancelled = true;
    };
  }, [dispatch, crashReporter, kind, attemptCount]);

  function retryExport(): void {
    setState(INITIAL_STATE);
    setAttemptCount(attemptCount + 1);
  }

  return { state, retryExport };
}
