import { AddDoseScreen } from "@/app/screens/medications/AddDoseScreen";
import { AdherenceScreen } from "@/app/screens/medications/AdherenceScreen";
import { DoseDayScreen } from "@/app/screens/medications/DoseDayScreen";
import { DoseEditorScreen } from "@/app/screens/medications/DoseEditorScreen";
import { MedicationEditorScreen } from "@/app/screens/medications/MedicationEditorScreen";
import { MedicationScreen } from "@/app/screens/medications/MedicationScreen";
import { MoveDoseScreen } from "@/app/screens/medications/MoveDoseScreen";
import { ResumeMedicationScreen } from "@/app/screens/medications/ResumeMedicationScreen";
import type { DoseIdentity } from "@/lib/domain/doses/Dose";

import { Stack } from "../Stack";

export type MedicationParams = {
  Medication: { medicationId: string };
  MedicationEditor: { medicationId?: string; isRestart?: boolean } | undefined;
  ResumeMedication: { medicationId: string };
  MoveDose: { medicationId: string };
  DoseDay: { date: string; medicationId?: string };
  DoseEditor: DoseIdentity;
  AddDose: { medicationId: string; date: string };
  Adherence: { medicationId: string } | undefined;
};

export const medicationRoutes = (
  <>
    <Stack.Screen name="Medication" component={MedicationScreen} />
    <Stack.Screen name="MedicationEditor" component={MedicationEditorScreen} />
    <Stack.Screen name="ResumeMedication" component={ResumeMedicationScreen} />
    <Stack.Screen name="MoveDose" component={MoveDoseScreen} />
    <Stack.Screen name="DoseDay" component={DoseDayScreen} />
    <Stack.Screen name="DoseEditor" component={DoseEditorScreen} />
    <Stack.Screen name="AddDose" component={AddDoseScreen} />
    <Stack.Screen name="Adherence" component={AdherenceScreen} />
  </>
);
