import type { AppThunk } from "../store";
import { enqueueChangedDates } from "../sync/enqueueChangedDates";
import type { DocumentName, Documents } from "./registry";
import { UnreadableDataError, WriteRefusedError } from "./storageErrors";
import { unreadableKeyFound, valuesCommitted } from "./storageSlice";
import { Transaction } from "./Transaction";

type TransactionOptions = {
  /** Off by default, so that a write in flight during Delete All Data brings nothing back. */
  allowsMissingProfile?: boolean;
};

/**
 * Runs `applyChanges` in the storage queue, stores its changes atomically, and only then updates
 * Redux. `applyChanges` must not await another storage thunk, which would wait for this one.
 */
export function runTransaction<Result>(
  applyChanges: (transaction: Transaction) => Promise<Result>,
  { allowsMissingProfile = false }: TransactionOptions = {},
): AppThunk<Promise<Result>> {
  return (dispatch, getState, { keyValueStore, storageQueue }) =>
    storageQueue.enqueue(async () => {
      const { status, documents } = getState().storage;
      if (status !== "ready") throw new WriteRefusedError(`status=${status}`);
      if (!documents.profile && !allowsMissingProfile) throw new WriteRefusedError("profile=null");

      const transaction = new Transaction(keyValueStore);
      try {
        const result = await applyChanges(transaction);
        if (documents.clinicLink) await enqueueChangedDates(transaction);
        const storedValues = await transaction.commit();
        if (storedValues) dispatch(valuesCommitted(storedValues));
        return result;
      } catch (error) {
        if (error instanceof UnreadableDataError) dispatch(unreadableKeyFound(error.key));
        throw error;
      }
    });
}

/** A transaction that changes one document. */
export function updateDocument<Name extends DocumentName>(
  name: Name,
  update: (value: Documents[Name]) => Documents[Name],
): AppThunk<Promise<void>> {
  return runTransaction((transaction) => transaction.updateDocument(name, update));
}
