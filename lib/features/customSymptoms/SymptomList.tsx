import type { ReactElement } from "react";

import { moveCustomSymptom, updateCustomSymptom } from "@/lib/data/checkIns/customSymptomThunks";
import { listActiveSymptoms } from "@/lib/domain/checkIns/listActiveSymptoms";
import {
  useAppDispatch,
  useDocument,
  useIsDocumentUnreadable,
} from "@/lib/features/shell/storeHooks";
import { UnreadableDataNotice } from "@/lib/features/shell/UnreadableDataNotice";
import { useAction } from "@/lib/features/shell/useAction";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Button } from "@/lib/ui/Button";
import { Card } from "@/lib/ui/Card";
import { EmptyState } from "@/lib/ui/EmptyState";
import { IconButton } from "@/lib/ui/IconButton";
import { Row } from "@/lib/ui/Layout";
import { ListCard } from "@/lib/ui/ListCard";
import { ListRow } from "@/lib/ui/ListRow";
import { SectionHeader } from "@/lib/ui/SectionHeader";

export function SymptomList({ onEdit }: { onEdit: (symptomId: string) => void }): ReactElement {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const symptoms = useDocument("customSymptoms");
  const activeSymptoms = listActiveSymptoms(symptoms);
  const archivedSymptoms = symptoms.filter((symptom) => symptom.archived);
  const move = useAction((id: string, offset: -1 | 1) => dispatch(moveCustomSymptom(id, offset)));
  const restore = useAction((id: string) => dispatch(updateCustomSymptom(id, { archived: false })));
  if (useIsDocumentUnreadable("customSymptoms")) return <UnreadableDataNotice />;

  return (
    <>
      {activeSymptoms.length === 0 ? (
        <Card>
          <EmptyState
            icon="list"
            title={t("checkIn.symptoms.emptyTitle")}
            message={t("checkIn.symptoms.emptyMessage")}
          />
        </Card>
      ) : (
        <ListCard>
          {activeSymptoms.map(({ id, name, type }, index) => (
            <ListRow
              key={id}
              icon={type === "scale" ? "options" : "toggle"}
              title={name}
              subtitle={t(`checkIn.symptoms.types.${type}`)}
              onPress={() => onEdit(id)}
              trailing={
                <Row gap={0} style={{ marginRight: -8 }}>
                  <IconButton
                    icon="arrow-up"
                    color="secondary"
                    label={t("checkIn.symptoms.moveUp", { name })}
                    isDisabled={index === 0}
                    onPress={() => move.run(id, -1)}
                  />
                  <IconButton
                    icon="arrow-down"
                    color="secondary"
                    label={t("checkIn.symptoms.moveDown", { name })}
                    isDisabled={index === activeSymptoms.length - 1}
                    onPress={() => move.run(id, 1)}
                  />
                </Row>
              }
            />
          ))}
        </ListCard>
      )}
      {archivedSymptoms.length > 0 && (
        <>
          <SectionHeader title={t("checkIn.symptoms.archivedTitle")} />
          <ListCard>
            {archivedSymptoms.map(({ id, name }) => (
              <ListRow
                key={id}
                icon="archive"
                tone="neutral"
                title={name}
                trailing={
                  <Button
                    variant="text"
                    label={t("checkIn.symptoms.restore")}
                    accessibilityLabel={t("checkIn.symptoms.restoreLabel", { name })}
                    onPress={() => restore.run(id)}
                  />
                }
              />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}
