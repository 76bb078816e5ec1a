import type { ReactElement } from "react";

import type { WarningSign } from "@/lib/domain/scoring/detectWarningSigns";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Text } from "@/lib/ui/Text";

import { describeWarningSigns } from "./describeWarningSigns";

/** Names the warning signs of a past day, without the advice of `WarningNotice`. */
export function WarningLine({ signs }: { signs: WarningSign[] }): ReactElement | null {
  const t = useTranslate();
  if (signs.length === 0) return null;
  return (
    <Text variant="captionStrong" color="critical">
      {t("checkIn.warning.line", { signs: describeWarningSigns(signs, t) })}
    </Text>
  );
}
