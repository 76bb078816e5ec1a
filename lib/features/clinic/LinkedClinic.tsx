import type { ReactElement } from "react";

import type { ClinicLink } from "@/lib/contracts/clinicLink";
import { setSyncActive, unlinkClinic } from "@/lib/data/sync/clinicLinkThunks";
import { useAppDispatch } from "@/lib/features/shell/storeHooks";
import { useAction } from "@/lib/features/shell/useAction";
import { useConfirmation } from "@/lib/features/shell/useConfirmation";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Button } from "@/lib/ui/Button";
import { ListCard } from "@/lib/ui/ListCard";
import { SwitchRow } from "@/lib/ui/SwitchRow";

import { SharedDataSummary } from "./SharedDataSummary";
import { SyncStatusCard } from "./SyncStatusCard";

export function LinkedClinic({ link }: { link: ClinicLink }): ReactElement {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const toggleSync = useAction((active: boolean) => dispatch(setSyncActive(link, active)));
  const unlink = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t("clinic.unlink.title", { clinicName: link.clinicName }),
      message: t("clinic.unlink.message"),
      confirmLabel: t("clinic.unlink.confirm"),
    });
    if (isConfirmed) await dispatch(unlinkClinic(link));
  });

  return (
    <>
      <SyncStatusCard link={link} />
      <ListCard>
        <SwitchRow
          title={t("clinic.toggle.title")}
          subtitle={t("clinic.toggle.hint")}
          value={link.active}
          onChange={toggleSync.run}
        />
      </ListCard>
      <SharedDataSummary />
      <Button variant="destructive" label={t("clinic.unlink.action")} onPress={unlink.run} />
    </>
  );
}
