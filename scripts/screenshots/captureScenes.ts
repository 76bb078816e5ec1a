import { launchBrowser } from "../preview/launchBrowser";
import { PreviewDriver } from "../preview/PreviewDriver";
import { startPreviewServer } from "../preview/startPreviewServer";
import { captureVariants } from "./captureVariants";
import { checkInScenes } from "./scenes/checkInScenes";
import { clinicScenes } from "./scenes/clinicScenes";
import { medicationScenes } from "./scenes/medicationScenes";
import { privacyScenes } from "./scenes/privacyScenes";
import { recordScenes } from "./scenes/recordScenes";
import { reminderScenes } from "./scenes/reminderScenes";
import { reportScenes } from "./scenes/reportScenes";
import { settingsScenes } from "./scenes/settingsScenes";
import { trendScenes } from "./scenes/trendScenes";
import { wearableScenes } from "./scenes/wearableScenes";

const SCENES = [
  ...settingsScenes,
  ...checkInScenes,
  ...clinicScenes,
  ...medicationScenes,
  ...privacyScenes,
  ...recordScenes,
  ...reminderScenes,
  ...reportScenes,
  ...trendScenes,
  ...wearableScenes,
];
const OUTPUT_DIRECTORY = "screenshots";

/** Captures the scenes whose name starts with one of `namePrefixes`, or all of them. */
async function captureScenes(namePrefixes: string[]): Promise<void> {
  const scenes = SCENES.filter(
    ({ name }) =>
      namePrefixes.length === 0 || namePrefixes.some((prefix) => name.startsWith(prefix)),
  );
  const browser = await launchBrowser();
  const server = await startPreviewServer();
  try {
    for (const { name, sample, run } of scenes) {
      const app = await PreviewDriver.open(browser, server.url);
      try {
        await app.changeStorage(sample);
        await run(app, (state) =>
          captureVariants(app.page, `${OUTPUT_DIRECTORY}/${name}-${state}`),
        );
        console.log(`Captured ${name}`);
      } catch (error) {
        process.exitCode = 1;
        console.error(`Scene failed: name=${name}`, error);
        await app.page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.failure.png` });
      }
      for (const error of new Set(app.errors)) console.error(`Page error in ${name}: ${error}`);
      await app.page.close();
    }
  } finally {
    await browser.close();
    server.stop();
  }
}

void captureScenes(process.argv.slice(2));
