import { HEALTH_METRICS, type HealthMetric, type HealthSample } from "@/lib/contracts/health";
import { readClock } from "@/lib/data/clock/clockSlice";
import { readStoredPartition } from "@/lib/data/storage/storedValues";
import { RECENT_WINDOW_DAYS } from "@/lib/domain/health/compareWithBaseline";
import { HealthPermissionError, type HealthAccess, type HealthData } from "@/lib/ports/HealthData";
import {
  countDaysBetween,
  listDates,
  listMonths,
  MINUTE_MS,
  toEpochDay,
  type DateRange,
  type LocalDate,
} from "@/lib/time/localDate";
import { toEpochMs } from "@/lib/time/zonedTime";

import { devClock } from "../devClock";
import { buildSampleHealth } from "../samples/buildSampleHealth";
import { createRandom } from "../samples/createRandom";
import { createPreviewDialogs } from "./createPreviewDialogs";
import { createPreviewKeyValueStore } from "./createPreviewKeyValueStore";
import { openedUrl } from "./createPreviewLinks";
import * as settings from "./healthDataSettings";

const DAYS_WITHOUT_HISTORY_PERMISSION = 30;
const WELL_ACTIVITY = 0.1;
const FLARE_ACTIVITY = 0.8;

/** Opens the database on its first read. */
const keyValueStore = createPreviewKeyValueStore();

function getAccess(): HealthAccess {
  const deniedMetrics = settings.deniedMetrics.getValue();
  return {
    grantedMetrics: HEALTH_METRICS.filter((metric) => !deniedMetrics.includes(metric)),
    canReadInBackground: !settings.isBackgroundDenied.getValue(),
  };
}

async function requestAccess(): Promise<HealthAccess> {
  const answer = await createPreviewDialogs().chooseAction({
    title: "Allow Ebbline to access Health Connect?",
    message: "This stands in for Android’s permission screen.",
    cancelLabel: "Don’t allow",
    actions: [
      { id: "partial", label: "All but HRV" },
      { id: "all", label: "Allow all" },
    ],
  });
  if (answer === null) return { grantedMetrics: [], canReadInBackground: false };
  settings.deniedMetrics.setValue(answer === "partial" ? ["hrv"] : []);
  return getAccess();
}

async function listStoredDates(metric: HealthMetric, range: DateRange): Promise<LocalDate[]> {
  const partitions = await Promise.all(
    listMonths(range).map((month) => readStoredPartition(keyValueStore, "healthSamples", month)),
  );
  return partitions.flat().flatMap((sample) => (sample.metric === metric ? [sample.date] : []));
}

/** Seeded by `date`, so that each read of a date gives the same value. */
function generateSamples(metric: HealthMetric, date: LocalDate, activity: number): HealthSample[] {
  const context = { ...readClock(devClock), random: createRandom(toEpochDay(date)) };
  return buildSampleHealth(context, { date, activity, hadShortSleep: false }).filter(
    (sample) => sample.metric === metric,
  );
}

/** Skips the dates that are stored, so that an import never rewrites a sample history. */
async function readSamples(metric: HealthMetric, range: DateRange): Promise<HealthSample[]> {
  const { today } = readClock(devClock);
  const isHistorical = countDaysBetween(range.startDate, today) >= DAYS_WITHOUT_HISTORY_PERMISSION;
  if (isHistorical && settings.isHistoryDenied.getValue()) throw new HealthPermissionError();
  if (settings.isHealthReadFailing.getValue()) {
    throw new Error("Read failed: isHealthReadFailing=true");
  }

  const pattern = settings.recentPattern.getValue();
  const isChanged = pattern === "three changes" || (pattern === "one change" && metric === "rhr");
  const storedDates = await listStoredDates(metric, range);
  return listDates(range).flatMap((date) => {
    const ageDays = countDaysBetween(date, today);
    if (ageDays >= settings.watchHistoryDayCount.getValue()) return [];
    if (pattern === null || ageDays >= RECENT_WINDOW_DAYS) {
      return storedDates.includes(date) ? [] : generateSamples(metric, date, WELL_ACTIVITY);
    }
    return generateSamples(metric, date, isChanged ? FLARE_ACTIVITY : WELL_ACTIVITY);
  });
}

export function createPreviewHealthData(): HealthData {
  return {
    getAvailability: async () => settings.healthAvailability.getValue(),
    getAccess: async () => getAccess(),
    requestAccess,
    openSettings: () => openedUrl.setValue("Health Connect settings"),
    readMeasurements: readSamples,
    async readSleepSessions(range, timeZone) {
      const samples = await readSamples("sleepMin", range);
      return samples.map(({ date, value, sourceDevice }) => {
        const endMs = toEpochMs({ date, time: "07:00" }, timeZone);
        const startMs = endMs - value * MINUTE_MS;
        return { startMs, endMs, endDate: date, awakeIntervals: [], sourceDevice };
      });
    },
  };
}
