import type { Browser } from "playwright-core";

import { SAMPLE_BUILDERS } from "@/dev/samples/sampleBuilders";
import type { StorageSeed } from "@/dev/samples/seedStorage";
import type { PaperSize } from "@/lib/contracts/report";
import { readClock } from "@/lib/data/clock/clockSlice";
import { A4_SIZE, LETTER_SIZE } from "@/lib/domain/report/getPaperSize";
import { launchBrowser } from "@/scripts/preview/launchBrowser";
import { getTrailingRange } from "@/lib/time/localDate";

import { buildCheckIn, buildProfile } from "../checkInBuilders";
import { FakeClock, TODAY } from "../FakeClock";
import { buildDailyPhase, buildMedication } from "../medicationBuilders";
import { buildAppointment } from "../recordBuilders";
import { renderSeededReport } from "../reportBuilders";
import { buildCrowdedSeed, CROWDED_QUESTION_COUNT } from "./buildCrowdedSeed";
import { extractPageTexts, printPdf, readPageSize } from "./printPdf";

const END_OF_PAGE_ONE = /diagnose\s+or\s+treat/;

let browser: Browser;

beforeAll(async () => {
  browser = await launchBrowser();
});

afterAll(() => browser?.close());

async function printReport(seed: StorageSeed, paperSize: PaperSize = LETTER_SIZE) {
  const html = await renderSeededReport(seed, { range: getTrailingRange(TODAY, 90) }, paperSize);
  return printPdf(browser, html);
}

async function printPages(seed: StorageSeed, paperSize?: PaperSize) {
  return extractPageTexts(await printReport(seed, paperSize));
}

function printSamplePages() {
  return printPages(SAMPLE_BUILDERS["Crohn’s on a biologic"](readClock(new FakeClock())));
}

test.each([LETTER_SIZE, A4_SIZE])("the pages measure $width by $height points", async (size) => {
  expect(readPageSize(await printReport({}, size))).toEqual([size.width, size.height]);
});

test("an empty range prints one page that says so", async () => {
  expect(await printPages({})).toEqual([expect.stringContaining("No check-ins in this period.")]);
});

test("a note of pain <3 & tired prints literally", async () => {
  const pages = await printPages({ checkIns: [buildCheckIn({ note: "pain <3 & tired" })] });

  expect(pages.join("")).toContain("pain <3 & tired");
});

test("markup typed in any field prints as text", async () => {
  const fields = {
    name: '</style>"\\<i>name',
    medicine: "<s>$t(x)</s>",
    unit: "<u>&amp;",
    symptom: "</svg><b>{{max}}",
    question: "<img src=x> <!-- question",
    note: "</table><script>note</script>",
  };
  const pages = await printPages({
    profile: buildProfile({ careeName: fields.name }),
    medications: [
      buildMedication({
        name: fields.medicine,
        class: "steroid",
        phases: [buildDailyPhase({ unit: fields.unit })],
      }),
    ],
    customSymptoms: [{ id: "s", name: fields.symptom, type: "scale", archived: false, order: 0 }],
    appointments: [buildAppointment({ questions: [fields.question] })],
    checkIns: [buildCheckIn({ note: fields.note, customValues: [{ symptomId: "s", value: 4 }] })],
  });

  for (const text of Object.values(fields)) expect(pages.join("")).toContain(text);
  // The name is also in the running header, which is a CSS string.
  expect(pages[1]).toContain(fields.name);
});

test.each(["Преднизолон", "美沙拉嗪", "بريدنيزون"])(
  "the medicine name %s is in the PDF",
  async (name) => {
    const [summary = ""] = await printPages({ medications: [buildMedication({ name })] });

    // NFKC undoes the positional forms of Arabic letters.
    expect(summary.normalize("NFKC")).toContain(name);
  },
);

describe.each([LETTER_SIZE, A4_SIZE])("page one at $width by $height points", (paperSize) => {
  test.each([
    "A long entry that has to wrap ",
    "W",
    "WIDE CAPITALS ",
    "美沙拉嗪",
    "Преднизолон ",
    "بريدنيزون ",
  ])("does not overflow when every field is filled with %j", async (text) => {
    const [summary] = await printPages(buildCrowdedSeed(text), paperSize);

    expect(summary).toMatch(END_OF_PAGE_ONE);
  });
});

test("questions that do not fit on page one continue on a later page", async () => {
  const [summary, ...details] = await printPages(buildCrowdedSeed());

  expect(summary).toMatch(/Questions for the visit[^]*and \d+ more, from page 2 on/);
  expect(details.join("")).toContain(`${CROWDED_QUESTION_COUNT}. A long entry`);
});

test("every page of the daily table repeats its header", async () => {
  const tablePages = (await printSamplePages()).filter((page) => /^\s*Mon \w{3} \d/m.test(page));

  expect(tablePages.length).toBeGreaterThan(1);
  for (const page of tablePages) expect(page).toContain("Date HBI Wellbeing Pain Stools");
});

test("no chart is split between two pages", async () => {
  for (const page of (await printSamplePages()).slice(1)) {
    const captionCount = page.match(/mean .+? over|present on/g)?.length ?? 0;
    expect(page.match(/Oct 13 Nov 27 Jan 10/g) ?? []).toHaveLength(captionCount);
  }
});

test("every page has the disclaimer and its number", async () => {
  const pages = await printSamplePages();

  pages.forEach((page, index) => {
    expect(page).toContain(`not a medical device. Page ${index + 1} of ${pages.length}`);
  });
});
