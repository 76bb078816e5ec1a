import type { Browser, Locator, Page } from "playwright-core";

import type { SampleName } from "@/dev/samples/sampleBuilders";

type Role = Parameters<Page["getByRole"]>[0];
type Name = string | RegExp;

const START_TIME = "2027-01-10T09:30:00+01:00";
const FIRST_BUNDLE_TIMEOUT_MS = 480_000;

/** Uses the preview as a person does: by role and by visible text. */
export class PreviewDriver {
  /** Uncaught exceptions and `console.error` output of the page. */
  readonly errors: string[] = [];

  private constructor(readonly page: Page) {
    page.on("pageerror", (error) => this.errors.push(error.stack ?? error.message));
    page.on("console", (message) => {
      if (message.type() === "error") this.errors.push(message.text());
    });
  }

  /** Opens a fresh install on a 390 × 844 phone in Berlin, whose clock starts at `START_TIME`. */
  static async open(browser: Browser, url: string): Promise<PreviewDriver> {
    const page = await browser.newPage({
      viewport: { width: 390, height: 844 },
      locale: "en-US",
      timezoneId: "Europe/Berlin",
      colorScheme: "dark",
    });
    const driver = new PreviewDriver(page);
    await page.addInitScript(
      `localStorage["dev/clockOffsetMs"] ??= ${Date.parse(START_TIME)} - Date.now();`,
    );
    await page.goto(url, { timeout: FIRST_BUNDLE_TIMEOUT_MS });
    await driver.findRole("button", "Open dev panel").waitFor();
    return driver;
  }

  /** The last visible match, which is the one on the topmost screen, sheet or dialog. */
  findRole(role: Role, name: Name): Locator {
    return this.page.getByRole(role, { name, exact: true }).filter({ visible: true }).last();
  }

  async pressRole(role: Role, name: Name): Promise<void> {
    await this.findRole(role, name).click();
  }

  async pressButton(name: Name): Promise<void> {
    await this.pressRole("button", name);
  }

  async openTab(name: string): Promise<void> {
    await this.pressRole("tab", name);
  }

  async openSetting(name: string): Promise<void> {
    await this.pressButton("Settings");
    await this.pressButton(new RegExp(`^${name}`));
  }

  async enterText(label: Name, text: string): Promise<void> {
    await this.findRole("textbox", label).fill(text);
  }

  /** Answers the date or time picker that is open. */
  async pickValue(value: string): Promise<void> {
    await this.page.getByLabel("Picker value").fill(value);
    await this.pressButton("OK");
  }

  async waitForText(text: Name): Promise<void> {
    await this.page.getByText(text).filter({ visible: true }).first().waitFor();
  }

  /** Presses the control with this role and name in the dev panel, then closes the panel. */
  async pressDevControl(role: Role, name: Name): Promise<void> {
    await this.pressButton("Open dev panel");
    await this.pressRole(role, name);
    await this.pressButton("Close dev panel");
  }

  /** Presses a dev panel button that replaces storage, after which the panel closes itself. */
  async changeStorage(name: SampleName | string): Promise<void> {
    await this.pressButton("Open dev panel");
    await this.pressButton(name);
    await this.findRole("button", "Open dev panel").waitFor({ timeout: 120_000 });
  }
}
