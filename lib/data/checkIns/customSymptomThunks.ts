import type { CustomSymptom } from "@/lib/contracts/checkIn";
import { listActiveSymptoms } from "@/lib/domain/checkIns/listActiveSymptoms";

import { updateDocument } from "../storage/runTransaction";
import type { AppThunk } from "../store";

export function addCustomSymptom(
  details: Pick<CustomSymptom, "name" | "type">,
): AppThunk<Promise<void>> {
  return (dispatch, _getState, { idGenerator }) =>
    dispatch(
      updateDocument("customSymptoms", (symptoms) => {
        const order = Math.max(-1, ...symptoms.map((symptom) => symptom.order)) + 1;
        return [...symptoms, { ...details, id: idGenerator.createId(), archived: false, order }];
      }),
    );
}

export function updateCustomSymptom(
  id: string,
  changes: Partial<Pick<CustomSymptom, "name" | "archived">>,
): AppThunk<Promise<void>> {
  return updateDocument("customSymptoms", (symptoms) =>
    symptoms.map((symptom) => (symptom.id === id ? { ...symptom, ...changes } : symptom)),
  );
}

/** Swaps the symptom with the active one before it (-1) or after it (1). */
export function moveCustomSymptom(id: string, offset: -1 | 1): AppThunk<Promise<void>> {
  return updateDocument("customSymptoms", (symptoms) => {
    const activeSymptoms = listActiveSymptoms(symptoms);
    const index = activeSymptoms.findIndex((symptom) => symptom.id === id);
    const moved = activeSymptoms[index];
    const adjacent = activeSymptoms[index + offset];
    if (!moved || !adjacent) return symptoms;
    return symptoms.map((symptom) => {
      if (symptom === moved) return { ...symptom, order: adjacent.order };
      return symptom === adjacent ? { ...symptom, order: moved.order } : symptom;
    });
  });
}
