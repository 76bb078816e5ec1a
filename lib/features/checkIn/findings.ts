import {
  complicationSchema,
  extraIntestinalItemSchema,
  type Complication,
  type ExtraIntestinalItem,
} from "@/lib/contracts/checkIn";

/** A less common symptom, which scores one point. */
export type Finding = Complication | ExtraIntestinalItem;

/** The field that holds each condition's findings, and the values that it accepts. */
export const FINDING_FIELDS = {
  crohns: { name: "complications", findings: complicationSchema.options },
  uc: { name: "extraIntestinal", findings: extraIntestinalItemSchema.options },
} as const;

export function setFinding(selected: Finding[], finding: Finding, isPresent: boolean): Finding[] {
  const otherFindings = selected.filter((candidate) => candidate !== finding);
  return isPresent ? [...otherFindings, finding] : otherFindings;
}
