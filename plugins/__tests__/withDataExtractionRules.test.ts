import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { XML, type ExportedConfig } from "expo/config-plugins";

import { withDataExtractionRules } from "../withDataExtractionRules";

test("the rules exclude every storage domain from cloud backup and device transfer", async () => {
  const platformProjectRoot = await mkdtemp(join(tmpdir(), "ebbline-"));
  const config: ExportedConfig = withDataExtractionRules({ name: "Ebbline", slug: "ebbline" });

  await config.mods!.android!.dangerous!({
    ...config,
    modRequest: { platformProjectRoot },
  } as never);

  const path = join(platformProjectRoot, "app/src/main/res/xml/data_extraction_rules.xml");
  const rules = await XML.readXMLAsync({ path });
  await rm(platformProjectRoot, { recursive: true });
  const exclude = ["root", "file", "database", "sharedpref", "external"].map((domain) => ({
    $: { domain, path: "." },
  }));
  expect(rules).toEqual({
    "data-extraction-rules": { "cloud-backup": [{ exclude }], "device-transfer": [{ exclude }] },
  });
});
