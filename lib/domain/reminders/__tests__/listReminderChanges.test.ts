import type { Reminder } from "@/lib/contracts/reminder";

import { listReminderChanges } from "../listReminderChanges";

const DUE: Reminder = {
  id: "reminder",
  triggerAt: "2027-01-10T08:00:00.000Z",
  title: "Title",
  body: "Body",
  target: { kind: "checkIn" },
};
const UPCOMING = { ...DUE, triggerAt: "2027-01-10T20:00:00.000Z" };

function listOperations(lists: Partial<Parameters<typeof listReminderChanges>[0]>) {
  const defaults = { planned: [], scheduled: [], displayed: [], areAlarmsArmed: true };
  return listReminderChanges({ ...defaults, now: "2027-01-10T08:20:00.000Z", ...lists }).map(
    ({ operation }) => operation,
  );
}

test("a due reminder that an inexact alarm has not shown yet is left alone", () => {
  expect(listOperations({ planned: [DUE], scheduled: [DUE] })).toEqual([]);
});

test("a due reminder that changed before it was shown is shown now", () => {
  const scheduled = [{ ...DUE, body: "Earlier body" }];
  expect(listOperations({ planned: [DUE], scheduled })).toEqual(["cancel", "alert"]);
});

test("a reminder that was due before it was first planned is not shown", () => {
  expect(listOperations({ planned: [DUE] })).toEqual([]);
});

test("a displayed reminder that is now due later is dismissed and scheduled", () => {
  expect(listOperations({ planned: [UPCOMING], displayed: [DUE] })).toEqual([
    "dismiss",
    "schedule",
  ]);
});

test("an obsolete request is cancelled before a new one is scheduled", () => {
  const scheduled = [{ ...UPCOMING, id: "obsolete" }];
  expect(listOperations({ planned: [UPCOMING], scheduled })).toEqual(["cancel", "schedule"]);
});
