import { groupBy } from "@/lib/domain/statistics/groupBy";
import type { KeyValueStore } from "@/lib/ports/KeyValueStore";
import {
  compareChronologically,
  getMonthKey,
  type LocalDate,
  type MonthKey,
} from "@/lib/time/localDate";

import {
  COLLECTIONS,
  DOCUMENT_SCHEMAS,
  getDocumentKey,
  getPartitionKey,
  SCHEMA_VERSION,
  SCHEMA_VERSION_KEY,
  type CollectionName,
  type CollectionRecords,
  type DocumentName,
  type Documents,
} from "./registry";
import type { Partition, StoredValues } from "./storageSlice";
import {
  listStoredMonths,
  readStoredDocument,
  readStoredPartition,
  serializeEntry,
} from "./storedValues";

/**
 * Stages changes and stores them with one atomic `multiSet`. Reads see the staged changes. Every
 * change reads its key first, so a value that is unreadable is never overwritten.
 */
export class Transaction {
  /** The dates of the records that were put or removed. */
  readonly changedDates = new Set<LocalDate>();
  private readonly documents: Partial<Documents> = {};
  private readonly partitions = new Map<string, Partition>();

  constructor(private readonly store: KeyValueStore) {}

  async readDocument<Name extends DocumentName>(name: Name): Promise<Documents[Name]> {
    const staged = this.documents[name];
    return staged === undefined ? readStoredDocument(this.store, name) : staged;
  }

  async updateDocument<Name extends DocumentName>(
    name: Name,
    update: (value: Documents[Name]) => Documents[Name],
  ): Promise<void> {
    this.documents[name] = DOCUMENT_SCHEMAS[name].parse(update(await this.readDocument(name)));
  }

  listMonths(name: CollectionName): Promise<MonthKey[]> {
    return listStoredMonths(this.store, name);
  }

  async readPartition<Name extends CollectionName>(
    name: Name,
    month: MonthKey,
  ): Promise<readonly CollectionRecords[Name][]> {
    const staged = this.partitions.get(getPartitionKey(name, month)) as Partition<Name> | undefined;
    return staged?.records ?? readStoredPartition(this.store, name, month);
  }

  /** Adds `records`, each replacing the stored record that has the same record key. */
  async putRecords<Name extends CollectionName>(
    name: Name,
    records: readonly CollectionRecords[Name][],
  ): Promise<void> {
    const { partitionSchema, getRecordKey } = COLLECTIONS[name];
    await this.changeRecords(name, partitionSchema.parse(records), (recordsByKey, record) =>
      recordsByKey.set(getRecordKey(record), record),
    );
  }

  async removeRecords<Name extends CollectionName>(
    name: Name,
    records: readonly CollectionRecords[Name][],
  ): Promise<void> {
    await this.changeRecords(name, records, (recordsByKey, record) =>
      recordsByKey.delete(COLLECTIONS[name].getRecordKey(record)),
    );
  }

  /** Resolves to the stored values, or to null when nothing was staged. */
  async commit(): Promise<StoredValues | null> {
    const documentNames = Object.keys(this.documents) as DocumentName[];
    const entries = [
      ...documentNames.map((name) => serializeEntry(getDocumentKey(name), this.documents[name])),
      ...[...this.partitions].map(([key, { records }]) => serializeEntry(key, records)),
    ];
    if (entries.length === 0) return null;
    await this.store.multiSet([serializeEntry(SCHEMA_VERSION_KEY, SCHEMA_VERSION), ...entries]);
    return { documents: this.documents, partitions: [...this.partitions.values()] };
  }

  private async changeRecords<Name extends CollectionName>(
    name: Name,
    records: readonly CollectionRecords[Name][],
    applyChange: (
      recordsByKey: Map<string, CollectionRecords[Name]>,
      record: CollectionRecords[Name],
    ) => void,
  ): Promise<void> {
    const { getRecordKey } = COLLECTIONS[name];
    for (const [month, changedRecords] of groupBy(records, ({ date }) => getMonthKey(date))) {
      const storedRecords = await this.readPartition(name, month);
      const recordsByKey = new Map(storedRecords.map((record) => [getRecordKey(record), record]));
      for (const record of changedRecords) {
        applyChange(recordsByKey, record);
        this.changedDates.add(record.date);
      }
      const sortedRecords = [...recordsByKey]
        .sort(([firstKey], [secondKey]) => compareChronologically(firstKey, secondKey))
        .map(([, record]) => record);
      this.partitions.set(getPartitionKey(name, month), { name, month, records: sortedRecords });
    }
  }
}
