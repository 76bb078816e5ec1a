import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from "@reduxjs/toolkit";

import type { AppServices } from "@/lib/ports/AppServices";

import { clockReducer, readClock, type ClockState } from "./clock/clockSlice";
import { SerialQueue } from "./storage/SerialQueue";
import { storageReducer, type StorageState } from "./storage/storageSlice";

export type AppState = { clock: ClockState; storage: StorageState };

export type ThunkContext = AppServices & {
  /** Orders every read and write of `keyValueStore`. */
  storageQueue: SerialQueue;
  /** Orders backups, snapshots, restores and deletions. Enter it before `storageQueue`. */
  transferQueue: SerialQueue;
  /** Orders the runs of clinic sync. Enter it before `storageQueue`. */
  clinicQueue: SerialQueue;
};

export type AppThunk<Result> = ThunkAction<Result, AppState, ThunkContext, UnknownAction>;
export type AppDispatch = ThunkDispatch<AppState, ThunkContext, UnknownAction>;
export type AppStore = Store<AppState> & { dispatch: AppDispatch };

export function createAppStore(services: AppServices): AppStore {
  const context: ThunkContext = {
    ...services,
    storageQueue: new SerialQueue(),
    transferQueue: new SerialQueue(),
    clinicQueue: new SerialQueue(),
  };
  return configureStore({
    reducer: { clock: clockReducer, storage: storageReducer },
    preloadedState: { clock: readClock(services.clock) },
    // The development checks visit every loaded record on each action, and zod has validated them.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });
}
