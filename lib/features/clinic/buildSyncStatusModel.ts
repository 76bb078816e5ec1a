import type { ClinicLink, SyncQueue } from "@/lib/contracts/clinicLink";
import { listWaitingDates } from "@/lib/domain/sync/syncQueue";
import type { LocalDate } from "@/lib/time/localDate";

export type SyncStatus = "paused" | "upToDate" | "offline" | "retrying" | "sending";

type SyncStatusModel = { status: SyncStatus; waitingDayCount: number };

type Inputs = { link: ClinicLink; queue: SyncQueue; today: LocalDate; isOnline: boolean };

function getStatus({ link, queue, isOnline }: Inputs, waitingDayCount: number): SyncStatus {
  if (!link.active) return "paused";
  if (waitingDayCount === 0) return "upToDate";
  if (!isOnline) return "offline";
  return queue.retry ? "retrying" : "sending";
}

export function buildSyncStatusModel(inputs: Inputs): SyncStatusModel {
  const waitingDayCount = listWaitingDates(inputs.queue, inputs.today).length;
  return { status: getStatus(inputs, waitingDayCount), waitingDayCount };
}
