import { MEDICATION_CATALOG } from "../medicationCatalog";
import { findCatalogEntry, isMethotrexate, listSuggestions } from "../searchCatalog";

test("suggests a medication by its generic name", () => {
  expect(listSuggestions("azath").map(({ name }) => name)).toEqual(["Azathioprine"]);
});

test("suggests a medication by its brand name", () => {
  expect(listSuggestions("humi")).toMatchObject([
    { name: "Humira", entry: { genericName: "adalimumab", class: "biologic", intervalDays: 14 } },
  ]);
});

test("ranks a prefix before a match inside a name", () => {
  expect(listSuggestions("prednisol").map(({ name }) => name)).toEqual([
    "Prednisolone",
    "Methylprednisolone",
  ]);
});

test("finds a name regardless of case, accents and punctuation", () => {
  expect(findCatalogEntry(" 6 mp")?.genericName).toBe("mercaptopurine");
  expect(findCatalogEntry("MÉSALAZINE")?.genericName).toBe("mesalamine");
});

test.each([
  "methotrexate",
  "METHOTREXATE 2.5mg tablets",
  "Méthotrexate",
  "Methotrexat",
  "metotrexato",
  "methotraxate",
  "methotrxate",
  "MTX",
  "Trexall",
  "Metoject pen",
  "Nordimet",
])("recognizes %j as methotrexate", (name) => {
  expect(isMethotrexate(name)).toBe(true);
});

test("recognizes no other catalog name as methotrexate", () => {
  const names = MEDICATION_CATALOG.filter(
    ({ genericName }) => genericName !== "methotrexate",
  ).flatMap(({ genericName, otherNames }) => [genericName, ...otherNames]);
  expect(names.filter(isMethotrexate)).toEqual([]);
});
