import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";

import { MAX_STOOL_COUNT } from "@/lib/contracts/checkIn";
import { setStoolCount, type StoolCountName } from "@/lib/domain/checkIns/checkInDraft";
import { getStepLabels } from "@/lib/features/shell/getStepLabels";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Column, Row } from "@/lib/ui/Layout";
import { ListCard } from "@/lib/ui/ListCard";
import { Stepper } from "@/lib/ui/Stepper";
import { Text } from "@/lib/ui/Text";

import { setDraftValues } from "./setDraftValues";
import type { CheckInEditor } from "./useCheckInEditor";

type RowProps = { editor: CheckInEditor; name: StoolCountName; hint: string };

function StoolCountRow({ editor: { form }, name, hint }: RowProps): ReactElement {
  const t = useTranslate();
  const count = useWatch({ control: form.control, name });
  const label = t(`checkIn.questions.${name}`);
  return (
    <Row gap={8} isWrapping style={{ paddingVertical: 12 }}>
      <Column gap={0} style={{ flexGrow: 1, maxWidth: "100%" }}>
        <Text variant="bodyStrong">{label}</Text>
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      </Column>
      <Stepper
        value={count}
        max={MAX_STOOL_COUNT}
        onChange={(value) => setDraftValues(form, setStoolCount(form.getValues(), name, value))}
        {...getStepLabels(label, t)}
      />
    </Row>
  );
}

export function StoolCountsCard({ editor }: { editor: CheckInEditor }): ReactElement {
  const t = useTranslate();
  const count = editor.day.stoolEntries.length;
  const totalHint = t(count > 0 ? "checkIn.hints.stoolsLogged" : "checkIn.hints.stools", { count });
  return (
    <ListCard>
      <StoolCountRow editor={editor} name="stools" hint={totalHint} />
      <StoolCountRow editor={editor} name="liquidStools" hint={t("checkIn.hints.liquidStools")} />
      <StoolCountRow editor={editor} name="nightStools" hint={t("checkIn.hints.nightStools")} />
    </ListCard>
  );
}
