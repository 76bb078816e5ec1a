import { printToFileAsync } from "expo-print";

import { TimeoutError } from "@/lib/time/withTimeout";
import { disk, resetDisk } from "@/test/fileSystemDouble";

import { createExpoPdfPrinter, PRINT_TIMEOUT_MS } from "../createExpoPdfPrinter";

jest.mock("expo-file-system", () => jest.requireActual("@/test/fileSystemDouble"));
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));

const JOB = {
  html: "<p>Report</p>",
  paperSize: { width: 595, height: 842 },
  path: "reports/a.pdf",
};
const STORED_URI = "file:///app/files/reports/a.pdf";
const CONTENT = Uint8Array.of(1, 2, 3);
const printer = createExpoPdfPrinter();

function mockPrintedContent(content: Uint8Array) {
  jest.mocked(printToFileAsync).mockImplementation(async () => {
    const uri = "file:///app/cache/Print/1.pdf";
    disk.files.set(uri, content);
    return { uri, numberOfPages: 1 };
  });
}

beforeEach(() => {
  resetDisk();
  mockPrintedContent(CONTENT);
});

afterEach(() => jest.useRealTimers());

test("prints at the paper size, whatever the system font scale", async () => {
  await printer.printToFile(JOB);

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: JOB.html,
    width: 595,
    height: 842,
    textZoom: 100,
  });
});

test("moves the PDF from the cache to its path", async () => {
  await printer.printToFile(JOB);

  expect([...disk.files]).toEqual([[STORED_URI, CONTENT]]);
});

test("replaces a file that an interrupted attempt left at the path", async () => {
  disk.files.set(STORED_URI, Uint8Array.of(9));
  await printer.printToFile(JOB);

  expect(disk.files.get(STORED_URI)).toEqual(CONTENT);
});

test("an empty PDF is a failure and is deleted", async () => {
  mockPrintedContent(new Uint8Array());

  await expect(printer.printToFile(JOB)).rejects.toThrow("size=0");
  expect(disk.files.size).toBe(0);
});

test("a failed move leaves no file", async () => {
  disk.isFull = true;

  await expect(printer.printToFile(JOB)).rejects.toThrow("ENOSPC");
  expect(disk.files.size).toBe(0);
});

test("a print that never settles rejects after the timeout", async () => {
  jest.useFakeTimers();
  jest.mocked(printToFileAsync).mockReturnValue(new Promise(() => undefined));
  const result = printer.printToFile(JOB);
  jest.advanceTimersByTime(PRINT_TIMEOUT_MS);

  await expect(result).rejects.toThrow(TimeoutError);
});
