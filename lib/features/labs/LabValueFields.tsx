import type { ReactElement } from "react";
import { useFieldArray, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import type { Medication } from "@/lib/contracts/medication";
import { labTestSchema, type LabTest } from "@/lib/contracts/records";
import { getMedicationStatus } from "@/lib/domain/doses/getMedicationStatus";
import { getCanonicalUnit, LAB_UNITS, toEnteredValue } from "@/lib/domain/labs/labUnits";
import { listLabResults } from "@/lib/domain/labs/listLabResults";
import { splitComparator, type Comparator } from "@/lib/domain/labs/parseLabValue";
import { useTranslate } from "@/lib/i18n/useTranslate";
import type { LocalDate } from "@/lib/time/localDate";
import { Card } from "@/lib/ui/Card";
import { Chip } from "@/lib/ui/Chip";
import { ChipGroup } from "@/lib/ui/ChipGroup";
import { Row } from "@/lib/ui/Layout";
import { SegmentedControl, type SegmentOption } from "@/lib/ui/SegmentedControl";

import { CardHeading } from "../records/CardHeading";
import { getLabTestName } from "../records/formatLabValue";
import { RemovableField } from "../records/RemovableField";
import { FormTextField } from "../shell/FormTextField";
import { useDocument, useToday } from "../shell/storeHooks";
import type { LabReportForm } from "./useLabReportForm";

/** The decimal keypad has neither sign, so this control edits the start of the text. */
const COMPARATOR_OPTIONS: SegmentOption<Comparator>[] = [
  { value: undefined, label: "=" },
  { value: "<", label: "<" },
  { value: ">", label: ">" },
];

type FieldProps = { form: LabReportForm; test: LabTest; index: number; onRemove: () => void };

function LabValueField({ form, test, index, onRemove }: FieldProps): ReactElement {
  const t = useTranslate();
  const { control, setValue, clearErrors } = form;
  const text = useWatch({ control, name: `values.${index}.text` });
  const unit = useWatch({ control, name: `values.${index}.unit` });
  const { comparator, remainder } = splitComparator(text);
  const name = getLabTestName({ test }, t);

  function changeInput(property: "text" | "unit", value: string): void {
    setValue(`values.${index}.${property}`, value, { shouldDirty: true });
    clearErrors(`values.${index}.text`);
  }

  return (
    <View style={styles.value}>
      <RemovableField name={name} onRemove={onRemove}>
        <FormTextField
          control={control}
          name={`values.${index}.text`}
          label={name}
          inputMode="decimal"
        />
      </RemovableField>
      <Row isWrapping gap={8}>
        {test !== "weight" && (
          <SegmentedControl
            label={t("records.labs.comparator", { name })}
            options={COMPARATOR_OPTIONS}
            value={comparator}
            onChange={(sign) => changeInput("text", `${sign ?? ""}${remainder}`)}
          />
        )}
        <View style={styles.units}>
          <SegmentedControl
            label={t("records.labs.unit", { name })}
            options={LAB_UNITS[test].map(({ symbol }) => ({ value: symbol, label: symbol }))}
            value={unit}
            onChange={(symbol) => changeInput("unit", symbol)}
          />
        </View>
      </Row>
      {test === "drugLevel" && (
        <FormTextField
          control={control}
          name={`values.${index}.drugName`}
          label={t("records.labs.drugName")}
        />
      )}
    </View>
  );
}

/** Empty unless exactly one biologic is current, because a drug level is then most likely for it. */
function findSoleBiologicName(medications: readonly Medication[], today: LocalDate): string {
  const [first, ...others] = medications.filter(
    (medication) =>
      medication.class === "biologic" && getMedicationStatus(medication, today) === "current",
  );
  return first && others.length === 0 ? first.name : "";
}

export function LabValueFields({ form }: { form: LabReportForm }): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const labReports = useDocument("labReports");
  const medications = useDocument("medications");
  const { fields, append, remove } = useFieldArray({ control: form.control, name: "values" });
  const remainingTests = labTestSchema.options.filter(
    (test) => !fields.some((field) => field.test === test),
  );

  /** A person's results mostly come from one lab, so the unit of the last one is preselected. */
  function addValue(test: LabTest): void {
    const latest = listLabResults(labReports).findLast((result) => result.test === test);
    const unit = latest ? toEnteredValue(latest).symbol : getCanonicalUnit(test);
    const drugName = test === "drugLevel" ? findSoleBiologicName(medications, today) : "";
    append({ test, text: "", unit, drugName }, { focusName: `values.${fields.length}.text` });
  }

  return (
    <Card>
      <CardHeading title={t("records.labs.results")} hint={t("records.labs.resultsHint")} />
      {fields.map(({ id, test }, index) => (
        <LabValueField
          key={id}
          form={form}
          test={test}
          index={index}
          onRemove={() => remove(index)}
        />
      ))}
      <ChipGroup>
        {remainingTests.map((test) => (
          <Chip
            key={test}
            icon="add"
            label={getLabTestName({ test }, t)}
            accessibilityLabel={t("records.labs.addResult", { name: getLabTestName({ test }, t) })}
            onPress={() => addValue(test)}
          />
        ))}
      </ChipGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  value: { gap: 8, paddingBottom: 8 },
  units: { flexGrow: 1 },
});
