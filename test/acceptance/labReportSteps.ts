import type { LabReport } from "@/lib/contracts/records";
import type { AppStore } from "@/lib/data/store";

import { enterText, openTab, pressButton, renderApp } from "../renderApp";

export const getLabReports = (store: AppStore) => store.getState().storage.documents.labReports;

export async function openRecords(...labReports: LabReport[]) {
  const app = await renderApp({ labReports });
  await openTab("Records");
  return app;
}

export async function openNewReport(...labReports: LabReport[]) {
  const app = await openRecords(...labReports);
  await pressButton("Add a lab report");
  await enterText("Title", "Infusion day");
  return app;
}
