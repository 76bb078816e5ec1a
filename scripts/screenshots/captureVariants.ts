import type { Page } from "playwright-core";

import { enlargeText, restoreText } from "./largeText";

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

async function captureFullHeight(
  page: Page,
  path: string,
  scheme: "dark" | "light",
  viewport: typeof PHONE,
): Promise<void> {
  const overflow = await page.evaluate<number>(MEASURE_OVERFLOW);
  const height = Math.min(viewport.height + overflow, MAX_FULL_HEIGHT);
  await captureViewport(page, path, scheme, { ...viewport, height });
}

/** Writes both themes at both phone sizes, then the whole scrolling content at two text sizes. */
export async function captureVariants(page: Page, pathPrefix: string): Promise<void> {
  await captureViewport(page, `${pathPrefix}.light-390.png`, "light", PHONE);
  await captureViewport(page, `${pathPrefix}.dark-390.png`, "dark", PHONE);
  await captureFullHeight(page, `${pathPrefix}.full.png`, "dark", PHONE);
  await captureViewport(page, `${pathPrefix}.dark-360.png`, "dark", SMALL_PHONE);
  await captureViewport(page, `${pathPrefix}.light-360.png`, "light", SMALL_PHONE);
  await page.evaluate(enlargeText);
  await captureFullHeight(page, `${pathPrefix}.large-text.png`, "light", SMALL_PHONE);
  await page.evaluate(restoreText);
  await page.setViewportSize(PHONE);
}
