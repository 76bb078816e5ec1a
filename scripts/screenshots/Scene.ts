import type { SampleName } from "@/dev/samples/sampleBuilders";

import type { PreviewDriver } from "../preview/PreviewDriver";

/** A walk through the app that starts from a sample history and captures states on its way. */
export type Scene = {
  name: string;
  sample: SampleName;
  run: (app: PreviewDriver, capture: (stateName: string) => Promise<void>) => Promise<void>;
};
