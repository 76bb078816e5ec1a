import type { HealthMetric, HealthReading, HealthSample } from "@/lib/contracts/health";
import { RECENT_WINDOW_DAYS } from "@/lib/domain/health/compareWithBaseline";
import { extendImportedRange } from "@/lib/domain/health/importRanges";
import { selectDailyReadings } from "@/lib/domain/health/selectDailyReadings";
import type { IdGenerator } from "@/lib/ports/IdGenerator";
import { addDays, listMonths, type DateRange } from "@/lib/time/localDate";

import type { Transaction } from "../storage/Transaction";

/** `readings` has at most one entry for each date and source. */
export type MetricRead = { metric: HealthMetric; range: DateRange; readings: HealthReading[] };

/** Includes a week on each side of `range`, which tells which source the series has been using. */
async function readStoredSamples(
  transaction: Transaction,
  { metric, range }: MetricRead,
): Promise<HealthSample[]> {
  const months = listMonths({
    startDate: addDays(range.startDate, -RECENT_WINDOW_DAYS),
    endDate: addDays(range.endDate, RECENT_WINDOW_DAYS),
  });
  const partitions = await Promise.all(
    months.map((month) => transaction.readPartition("healthSamples", month)),
  );
  return partitions.flat().filter((sample) => sample.metric === metric);
}

/** Stages the samples that are new or changed. A date without a reading keeps its stored sample. */
export async function storeReadings(
  transaction: Transaction,
  read: MetricRead,
  idGenerator: IdGenerator,
): Promise<void> {
  const { metric, range, readings } = read;
  const storedSamples = readings.length > 0 ? await readStoredSamples(transaction, read) : [];
  const samplesByDate = new Map(storedSamples.map((sample) => [sample.date, sample]));
  const changedSamples = selectDailyReadings(readings, storedSamples).flatMap((reading) => {
    const stored = samplesByDate.get(reading.date);
    if (stored?.value === reading.value && stored.sourceDevice === reading.sourceDevice) return [];
    return [{ ...reading, metric, id: stored?.id ?? idGenerator.createId() }];
  });
  await transaction.putRecords("healthSamples", changedSamples);

  await transaction.updateDocument(
    "wearableLink",
    (link) =>
      link && {
        ...link,
        importedRanges: {
          ...link.importedRanges,
          [metric]: extendImportedRange(link.importedRanges?.[metric], range),
        },
      },
  );
}
