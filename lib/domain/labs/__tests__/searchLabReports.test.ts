import { buildLabReport } from "@/test/recordBuilders";

import { listTags, parseTags, searchLabReports } from "../searchLabReports";

const LAB_REPORTS = [
  buildLabReport({ title: "Hémogramme (March)", date: "2026-03-01", tags: ["blood"] }),
  buildLabReport({ title: "Stool test", date: "2026-12-18", tags: ["stool", "flare"] }),
  buildLabReport({ title: "Iron blood test", date: "2026-12-02", tags: ["Blood"] }),
];

function searchTitles(query: string, tag: string | null = null) {
  const matches = searchLabReports(LAB_REPORTS, { query, tag }, ({ title }) => title);
  return matches.map(({ title }) => title);
}

test("an empty query lists every report, newest first", () => {
  expect(searchTitles(" ")).toEqual(["Stool test", "Iron blood test", "Hémogramme (March)"]);
});

test("a query ignores case and accents", () => {
  expect(searchTitles("HEMO")).toEqual(["Hémogramme (March)"]);
});

test("every word must match, in any order", () => {
  expect(searchTitles("test  iron ")).toEqual(["Iron blood test"]);
});

test("a query is text, not a pattern", () => {
  expect(searchTitles("(")).toEqual(["Hémogramme (March)"]);
});

test("a tag matches whatever its case", () => {
  expect(searchTitles("", "blood")).toEqual(["Iron blood test", "Hémogramme (March)"]);
});

test("a tag and a query must both match", () => {
  expect(searchTitles("test", "blood")).toEqual(["Iron blood test"]);
});

test("each tag is listed once, the most recently used first", () => {
  expect(listTags(LAB_REPORTS)).toEqual(["stool", "flare", "Blood"]);
});

test.each([
  [" blood,, before   infusion ; Blood, ", ["blood", "before infusion"]],
  ["#flare #iron,#stool", ["flare", "iron", "stool"]],
  ["血液，炎症", ["血液", "炎症"]],
  ["", []],
])("the text %j has the tags %j", (text, expected) => {
  expect(parseTags(text)).toEqual(expected);
});
