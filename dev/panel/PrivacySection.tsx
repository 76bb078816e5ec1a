import { useState, type ReactElement } from "react";
import { Modal, View } from "react-native";

import { ErrorBoundary } from "@/app/ErrorBoundary";
import { RECOVERY_DIRECTORY } from "@/lib/data/backup/directories";
import { refreshSnapshot } from "@/lib/data/backup/recoverySnapshots";
import { listAppKeys } from "@/lib/data/backup/replaceStorage";
import { hydrateStorage } from "@/lib/data/storage/loadStorage";
import { useAppDispatch } from "@/lib/features/shell/storeHooks";
import { useAction } from "@/lib/features/shell/useAction";
import { useServices } from "@/lib/features/shell/useServices";
import { Button } from "@/lib/ui/Button";
import { CenteredScreen } from "@/lib/ui/CenteredScreen";
import { Chip } from "@/lib/ui/Chip";
import { Text } from "@/lib/ui/Text";
import { useColors } from "@/lib/ui/theme/ThemeContext";

import { isOffline } from "../devSettings";
import { fileWriteMode } from "../preview/createPreviewBackupFiles";
import { ChipRow, PanelSection, SettingChoice } from "./PanelControls";

/** Where the Firebase integration stores the uid of the anonymous user. */
const UID_KEY = "firebase:anonymousUid";

function FailingRender(): never {
  throw new Error("Render failed: requested in the dev panel");
}

/** The panel is outside the app's error boundary, so it shows a second one. Retrying recovers. */
function RenderCrash({ onClose }: { onClose: () => void }): ReactElement {
  const { crashReporter } = useServices();
  const [hasCrashed, setHasCrashed] = useState(false);
  function reportError(error: unknown): void {
    crashReporter.reportError(error);
    setHasCrashed(true);
  }
  return (
    <Modal onRequestClose={onClose}>
      <View style={{ flex: 1, backgroundColor: useColors().background }}>
        <ErrorBoundary crashReporter={{ ...crashReporter, reportError }}>
          <CenteredScreen>
            {hasCrashed ? <Button label="Recovered. Close" onPress={onClose} /> : <FailingRender />}
          </CenteredScreen>
        </ErrorBoundary>
      </View>
    </Modal>
  );
}

export function PrivacySection(): ReactElement {
  const dispatch = useAppDispatch();
  const { backupFiles, keyValueStore } = useServices();
  const [isCrashShown, setIsCrashShown] = useState(false);

  const changeStorage = useAction(async (applyChange: () => Promise<void>) => {
    await applyChange();
    await dispatch(hydrateStorage());
  });
  const changes = {
    "Lose the database": async () => {
      await dispatch(refreshSnapshot());
      await keyValueStore.multiRemove(await listAppKeys(keyValueStore));
    },
    "Remove recovery copies": () => backupFiles.removePath(RECOVERY_DIRECTORY),
    "Go offline, signed in": async () => {
      isOffline.setValue(true);
      if (!(await keyValueStore.getItem(UID_KEY))) await keyValueStore.multiSet([[UID_KEY, "dev"]]);
    },
  };

  return (
    <PanelSection title="Privacy & Data">
      <ChipRow>
        {Object.entries(changes).map(([label, applyChange]) => (
          <Chip key={label} label={label} onPress={() => changeStorage.run(applyChange)} />
        ))}
        <Chip label="Crash a render" onPress={() => setIsCrashShown(true)} />
      </ChipRow>
      <Text variant="caption" color="secondary">
        After “Go offline, signed in”, Delete All Data queues its remote delete.
      </Text>
      <SettingChoice
        label="Backup writes in the preview"
        setting={fileWriteMode}
        values={["normal", "slow", "failing"]}
      />
      {isCrashShown && <RenderCrash onClose={() => setIsCrashShown(false)} />}
    </PanelSection>
  );
}
