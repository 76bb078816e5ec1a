import type { ReactElement } from "react";

import { themePreferenceSchema, type ThemePreference } from "@/lib/contracts/profile";
import { updateDocument } from "@/lib/data/storage/runTransaction";
import { useAppDispatch, useDocument } from "@/lib/features/shell/storeHooks";
import { useAction } from "@/lib/features/shell/useAction";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Card } from "@/lib/ui/Card";
import { SectionHeader } from "@/lib/ui/SectionHeader";
import { SegmentedControl } from "@/lib/ui/SegmentedControl";

export function AppearanceCard(): ReactElement {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const appearance = useDocument("appearance");
  const setTheme = useAction((theme: ThemePreference) =>
    dispatch(updateDocument("appearance", () => ({ theme }))),
  );
  return (
    <>
      <SectionHeader title={t("settings.appearance")} />
      <Card>
        <SegmentedControl
          label={t("settings.appearance")}
          options={themePreferenceSchema.options.map((value) => ({
            value,
            label: t(`settings.themes.${value}`),
          }))}
          value={appearance.theme}
          onChange={setTheme.run}
        />
      </Card>
    </>
  );
}
