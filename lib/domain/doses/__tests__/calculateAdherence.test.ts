import type { DoseStatus, ScheduleType } from "@/lib/contracts/medication";

import { calculateAdherence } from "../calculateAdherence";

function buildDoses(count: number, status: DoseStatus, scheduleType: ScheduleType = "daily") {
  return Array.from({ length: count }, () => ({ status, scheduleType }));
}

test("divides the taken doses by the taken, skipped and missed ones", () => {
  const doses = [
    ...buildDoses(6, "taken"),
    ...buildDoses(1, "skipped"),
    ...buildDoses(1, "missed"),
  ];
  expect(calculateAdherence(doses)).toEqual({
    takenCount: 6,
    skippedCount: 1,
    missedCount: 1,
    dueCount: 8,
    percent: 75,
  });
});

test("is absent when there are only pending and as-needed doses", () => {
  const doses = [...buildDoses(2, "pending"), ...buildDoses(2, "taken", "asNeeded")];
  expect(calculateAdherence(doses)).toBeNull();
});

test("does not round a missed dose up to 100%", () => {
  const doses = [...buildDoses(269, "taken"), ...buildDoses(1, "missed")];
  expect(calculateAdherence(doses)?.percent).toBe(99);
});
