import { EMPTY_SYNC_QUEUE } from "@/lib/contracts/clinicLink";
import { MINUTE_MS } from "@/lib/time/localDate";

import { listWaitingDates, scheduleRetry, startUpload } from "../syncQueue";

test("the retry delay doubles from one minute and stops at one hour", () => {
  let queue = EMPTY_SYNC_QUEUE;
  const delaysInMinutes = Array.from({ length: 8 }, () => {
    queue = scheduleRetry(queue, 0);
    return Date.parse(queue.retry?.nextAttemptAt ?? "") / MINUTE_MS;
  });

  expect(delaysInMinutes).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
});

test("starting an upload keeps the dates of one that never finished", () => {
  const queue = startUpload({ dates: ["2026-12-31"], uploadingDates: ["2027-01-02"] }, [
    "2026-12-31",
  ]);

  expect(queue).toEqual({ dates: ["2027-01-02"], uploadingDates: ["2026-12-31"] });
});

test("a date that is both queued and uploading waits once", () => {
  const queue = { dates: ["2027-01-02"], uploadingDates: ["2027-01-02"] };

  expect(listWaitingDates(queue, "2027-01-10")).toEqual(["2027-01-02"]);
});
