import type { ReactElement } from "react";

import type { StackScreenProps } from "@/app/navigation/routeTypes";
import { StackScreen } from "@/app/navigation/StackScreen";
import { DeletionScope } from "@/lib/features/privacy/DeletionScope";
import { useDeletionForm } from "@/lib/features/privacy/useDeletionForm";
import { FormTextField } from "@/lib/features/shell/FormTextField";
import { useDocument } from "@/lib/features/shell/storeHooks";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Button } from "@/lib/ui/Button";
import { Notice } from "@/lib/ui/Notice";

export function DeleteDataScreen({ navigation }: StackScreenProps<"DeleteData">): ReactElement {
  const t = useTranslate();
  const canBackUp = useDocument("profile") !== null;
  const { control, label, deletion } = useDeletionForm();

  const footer = (
    <>
      {deletion.errorMessage !== undefined && (
        <Notice tone="critical" message={deletion.errorMessage} />
      )}
      <FormTextField
        control={control}
        name="confirmation"
        label={label}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <Button
        variant="destructive"
        icon="trash"
        label={t("privacy.deletion.action")}
        isPending={deletion.isPending}
        onPress={deletion.run}
      />
    </>
  );

  return (
    <StackScreen title={t("privacy.deletion.title")} footer={footer}>
      <Notice
        tone="caution"
        title={t("privacy.deletion.heading")}
        message={t("privacy.deletion.introduction")}
      >
        {canBackUp && (
          <Button
            variant="secondary"
            icon="archive"
            label={t("privacy.deletion.backUpFirst")}
            onPress={() => navigation.navigate("Export", { kind: "backup" })}
          />
        )}
      </Notice>
      <DeletionScope />
    </StackScreen>
  );
}
