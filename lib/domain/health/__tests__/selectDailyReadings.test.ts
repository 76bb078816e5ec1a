import { averageReadings, selectDailyReadings } from "../selectDailyReadings";

function buildReading(sourceDevice: string, value: number, date = "2027-01-10") {
  return { date, value, sourceDevice };
}

test("readings are averaged within a source, never across sources", () => {
  const readings = [buildReading("watch", 40), buildReading("watch", 50), buildReading("ring", 80)];
  expect(averageReadings(readings)).toEqual([buildReading("watch", 45), buildReading("ring", 80)]);
});

test("body temperature precedes skin temperature", () => {
  const skin = buildReading("a#skin", 0.2);
  const body = buildReading("b", 36.8);
  expect(selectDailyReadings([skin, body], [skin])).toEqual([body]);
});

test("the source of the stored samples precedes a new one", () => {
  const readings = [buildReading("ring", 80), buildReading("watch", 45)];
  const stored = [buildReading("watch", 44, "2027-01-09")];
  expect(selectDailyReadings(readings, stored)).toEqual([buildReading("watch", 45)]);
});

test("without stored samples, the source that covers more dates is chosen", () => {
  const watchReadings = [buildReading("watch", 44, "2027-01-09"), buildReading("watch", 45)];
  const selected = selectDailyReadings([...watchReadings, buildReading("ring", 80)], []);
  expect(selected).toEqual(watchReadings);
});
