import type { ReactElement } from "react";

import { useAction } from "@/lib/features/shell/useAction";
import { useServices } from "@/lib/features/shell/useServices";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Button } from "@/lib/ui/Button";
import { Card } from "@/lib/ui/Card";
import { EmptyState } from "@/lib/ui/EmptyState";

const PROVIDER_PACKAGE = "com.google.android.apps.healthdata";
const STORE_APP_URL = `market://details?id=${PROVIDER_PACKAGE}&url=healthconnect%3A%2F%2Fonboarding`;
const STORE_WEB_URL = `https://play.google.com/store/apps/details?id=${PROVIDER_PACKAGE}`;

const APPEARANCES = {
  notInstalled: { icon: "download", tone: "accent" },
  unsupported: { icon: "phone-portrait", tone: "neutral" },
  failed: { icon: "alert-circle", tone: "caution" },
} as const;

type Props = { status: keyof typeof APPEARANCES; onRetry: () => void };

export function HealthConnectUnavailable({ status, onRetry }: Props): ReactElement {
  const t = useTranslate();
  const { links } = useServices();
  const install = useAction(
    () => links.openUrl(STORE_APP_URL).catch(() => links.openUrl(STORE_WEB_URL)),
    { describeError: () => t("wearables.installFailed") },
  );
  const actions = {
    notInstalled: <Button label={t("wearables.install")} onPress={install.run} />,
    failed: <Button variant="secondary" label={t("common.retry")} onPress={onRetry} />,
    unsupported: undefined,
  };
  return (
    <Card>
      <EmptyState
        {...APPEARANCES[status]}
        title={t(`wearables.unavailable.${status}.title`)}
        message={t(`wearables.unavailable.${status}.message`)}
      >
        {actions[status]}
      </EmptyState>
    </Card>
  );
}
