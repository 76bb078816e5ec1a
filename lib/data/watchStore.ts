import type { AppState, AppStore } from "./store";

/** Calls `listener` after each action that changes one of the values that `selectValues` lists. */
export function watchStore(
  store: AppStore,
  selectValues: (state: AppState) => unknown[],
  listener: () => void,
): void {
  let previousValues = selectValues(store.getState());
  store.subscribe(() => {
    const values = selectValues(store.getState());
    if (values.every((value, index) => value === previousValues[index])) return;
    previousValues = values;
    listener();
  });
}
