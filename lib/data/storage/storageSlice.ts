import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { MonthKey } from "@/lib/time/localDate";

import {
  DEFAULT_DOCUMENTS,
  getDocumentKey,
  getPartitionKey,
  type CollectionName,
  type CollectionRecords,
  type DocumentName,
  type Documents,
} from "./registry";

/** `unreadable` means that the schema version or the profile could not be read. */
export type StorageStatus = "loading" | "ready" | "unreadable" | "newerVersion";

export type Partition<Name extends CollectionName = CollectionName> = {
  name: Name;
  month: MonthKey;
  records: readonly CollectionRecords[Name][];
};

/** Values that are known to be in storage, because they were just read or just written. */
export type StoredValues = { documents: Partial<Documents>; partitions: Partition[] };

/** The loaded months of a collection. A month that is absent has not been loaded. */
export type LoadedMonths<Name extends CollectionName> = Record<
  MonthKey,
  readonly CollectionRecords[Name][]
>;

export type StorageState = {
  status: StorageStatus;
  documents: Documents;
  collections: { [Name in CollectionName]: LoadedMonths<Name> };
  unreadableKeys: string[];
};

const initialState: StorageState = {
  status: "loading",
  documents: DEFAULT_DOCUMENTS,
  collections: { checkIns: {}, stoolEntries: {}, doseEvents: {}, healthSamples: {} },
  unreadableKeys: [],
};

function applyValues(state: StorageState, { documents, partitions }: StoredValues): void {
  // Immer skips a frozen value, and otherwise visits every field of every record.
  Object.values(documents).forEach(Object.freeze);
  Object.assign(state.documents, documents);
  for (const { name, month, records } of partitions) {
    Object.assign(state.collections[name], { [month]: Object.freeze(records) });
  }
  if (state.unreadableKeys.length === 0) return;
  const readableKeys = [
    ...(Object.keys(documents) as DocumentName[]).map(getDocumentKey),
    ...partitions.map(({ name, month }) => getPartitionKey(name, month)),
  ];
  state.unreadableKeys = state.unreadableKeys.filter((key) => !readableKeys.includes(key));
}

const storageSlice = createSlice({
  name: "storage",
  initialState,
  reducers: {
    storageReset: () => initialState,
    storageStatusChanged(state, action: PayloadAction<StorageStatus>) {
      state.status = action.payload;
    },
    valuesLoaded(state, action: PayloadAction<StoredValues>) {
      applyValues(state, action.payload);
    },
    valuesCommitted(state, action: PayloadAction<StoredValues>) {
      applyValues(state, action.payload);
    },
    unreadableKeyFound(state, action: PayloadAction<string>) {
      if (!state.unreadableKeys.includes(action.payload)) state.unreadableKeys.push(action.payload);
    },
  },
});

export const storageReducer = storageSlice.reducer;
export const {
  storageReset,
  storageStatusChanged,
  valuesLoaded,
  valuesCommitted,
  unreadableKeyFound,
} = storageSlice.actions;
