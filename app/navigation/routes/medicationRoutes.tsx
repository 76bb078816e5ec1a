export type MedicationParams = {
  MedicationEditor: { medicationId?: string } | undefined;
  DoseDay: { date: string; medicationId?: string };
};

export const medicationRoutes = <></>;
