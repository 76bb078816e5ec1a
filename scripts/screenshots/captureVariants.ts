import type { Page } from "playwright-core";

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 360, height: 640 };
const LAYOUT_DELAY_MS = 450;
const MAX_FULL_HEIGHT = 3000;
const HIDE_DEV_TOOLS = `[aria-label="Open dev panel"], .__expo_fast_refresh { display: none !important }`;

/** The height that the tallest scroll view has beyond the viewport. */
const MEASURE_OVERFLOW = `Math.max(0, ...[...document.querySelectorAll("div")]
  .filter((element) => element.checkVisibility() && getComputedStyle(element).overflowY === "auto")
  .map((element) => element.scrollHeight - element.clientHeight))`;

async function captureViewport(
  page: Page,
  path: string,
  colorScheme: "dark" | "light",
  viewport: { width: number; height: number },
): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.screenshot({ path, style: HIDE_DEV_TOOLS });
}

/** Writes both themes at both phone sizes, and one image of the whole scrolling content. */
export async function captureVariants(page: Page, pathPrefix: string): Promise<void> {
  await captureViewport(page, `${pathPrefix}.dark-360.png`, "dark", SMALL_PHONE);
  await captureViewport(page, `${pathPrefix}.light-360.png`, "light", SMALL_PHONE);
  await captureViewport(page, `${pathPrefix}.light-390.png`, "light", PHONE);
  await captureViewport(page, `${pathPrefix}.dark-390.png`, "dark", PHONE);
  const overflow = await page.evaluate<number>(MEASURE_OVERFLOW);
  if (overflow === 0) return;
  const height = Math.min(PHONE.height + overflow, MAX_FULL_HEIGHT);
  await captureViewport(page, `${pathPrefix}.full.png`, "dark", { ...PHONE, height });
  await page.setViewportSize(PHONE);
}
