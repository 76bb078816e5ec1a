import type { ReactElement } from "react";

import { readClock } from "@/lib/data/clock/clockSlice";
import { hydrateStorage } from "@/lib/data/storage/loadStorage";
import {
  getDocumentKey,
  getPartitionKey,
  KEY_PREFIX,
  SCHEMA_VERSION,
  SCHEMA_VERSION_KEY,
} from "@/lib/data/storage/registry";
import { useAppDispatch, useToday } from "@/lib/features/shell/storeHooks";
import { useAction } from "@/lib/features/shell/useAction";
import { useServices } from "@/lib/features/shell/useServices";
import { getMonthKey } from "@/lib/time/localDate";
import { Chip } from "@/lib/ui/Chip";

import { isStorageFailing } from "../devSettings";
import { SAMPLE_BUILDERS, type SampleName } from "../samples/sampleBuilders";
import { seedStorage } from "../samples/seedStorage";
import { ChipRow, PanelSection, SettingSwitch } from "./PanelControls";

export function StorageSection({ onClose }: { onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const { keyValueStore, clock } = useServices();
  const month = getMonthKey(useToday());

  const changeStorage = useAction(async (applyChange: () => Promise<void>) => {
    await applyChange();
    await dispatch(hydrateStorage());
    onClose();
  });

  async function loadSample(name: SampleName): Promise<void> {
    const keys = await keyValueStore.getAllKeys();
    await keyValueStore.multiRemove(keys.filter((key) => key.startsWith(KEY_PREFIX)));
    await seedStorage(keyValueStore, SAMPLE_BUILDERS[name](readClock(clock)));
  }

  const faultyEntries: Record<string, [string, string]> = {
    "Corrupt this month": [getPartitionKey("checkIns", month), "{"],
    "Corrupt the profile": [getDocumentKey("profile"), "{"],
    "Newer version": [SCHEMA_VERSION_KEY, String(SCHEMA_VERSION + 1)],
  };

  return (
    <>
      <PanelSection title="Sample history">
        <ChipRow>
          {(Object.keys(SAMPLE_BUILDERS) as SampleName[]).map((name) => (
            <Chip
              key={name}
              label={name}
              onPress={() => changeStorage.run(() => loadSample(name))}
            />
          ))}
        </ChipRow>
      </PanelSection>
      <PanelSection title="Storage">
        <SettingSwitch title="Writes fail" setting={isStorageFailing} />
        <ChipRow>
          {Object.entries(faultyEntries).map(([label, entry]) => (
            <Chip
              key={label}
              label={label}
              onPress={() => changeStorage.run(() => keyValueStore.multiSet([entry]))}
            />
          ))}
        </ChipRow>
      </PanelSection>
    </>
  );
}
