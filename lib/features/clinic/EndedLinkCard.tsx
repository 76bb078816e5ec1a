import type { ReactElement } from "react";

import type { ClinicLink } from "@/lib/contracts/clinicLink";
import { removeLocalLink } from "@/lib/data/sync/linkTransactions";
import { useAppDispatch, useDocument } from "@/lib/features/shell/storeHooks";
import { useAction } from "@/lib/features/shell/useAction";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Button } from "@/lib/ui/Button";
import { Card } from "@/lib/ui/Card";
import { EmptyState } from "@/lib/ui/EmptyState";
import { LoadingState } from "@/lib/ui/LoadingState";

import { RetrySyncButton } from "./RetrySyncButton";
import { useIsOnline } from "./useIsOnline";

type Props = { link: ClinicLink };

function UnlinkingState({ link: { clinicName } }: Props): ReactElement {
  const t = useTranslate();
  const isOnline = useIsOnline();
  const { retry } = useDocument("syncQueue");
  if (isOnline && !retry) return <LoadingState label={t("clinic.unlinking.progress")} />;
  return (
    <EmptyState
      icon="cloud-offline"
      tone="caution"
      title={t("clinic.unlinking.title")}
      message={t(`clinic.unlinking.${isOnline ? "failed" : "offline"}`, { clinicName })}
    >
      {isOnline ? <RetrySyncButton /> : undefined}
    </EmptyState>
  );
}

function LostLinkState({ link }: Props): ReactElement {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const removeLink = useAction(() => dispatch(removeLocalLink(link)));
  return (
    <EmptyState
      icon="unlink"
      tone="caution"
      title={t("clinic.lost.title")}
      message={t("clinic.lost.message", { clinicName: link.clinicName, code: link.code })}
    >
      <Button label={t("clinic.lost.action")} onPress={removeLink.run} />
    </EmptyState>
  );
}

export function EndedLinkCard({ link }: Props): ReactElement {
  return (
    <Card>
      {link.endState === "lost" ? <LostLinkState link={link} /> : <UnlinkingState link={link} />}
    </Card>
  );
}
