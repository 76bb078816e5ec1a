import { useState } from "react";

import type { ChartSelection, Readout } from "./ChartFrame";
import { findNearestIndex } from "./plotArea";

type SelectionState = { selection: ChartSelection | null; onTouch: (x: number | null) => void };

/** Selects the point or bar whose x coordinate is nearest to a touch. */
export function useChartSelection(
  xCoordinates: readonly number[],
  describeIndex: ((index: number) => Readout) | undefined,
): SelectionState {
  const [index, setIndex] = useState(-1);
  const x = xCoordinates[index];
  return {
    selection:
      x !== undefined && describeIndex ? { index, x, readout: describeIndex(index) } : null,
    onTouch: (touchX) => setIndex(touchX === null ? -1 : findNearestIndex(xCoordinates, touchX)),
  };
}
