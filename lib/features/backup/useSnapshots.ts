import { useQuery } from "@tanstack/react-query";

import { listSnapshots } from "@/lib/data/backup/recoverySnapshots";
import type { Snapshot } from "@/lib/domain/backup/snapshotRetention";

import { useAppDispatch, useDocument } from "../shell/storeHooks";

/** The recovery snapshots on this phone, most records first. */
export function useSnapshots(): Snapshot[] {
  const dispatch = useAppDispatch();
  // In the key, so that a list from before a deletion is never shown after it.
  const pendingDeletion = useDocument("pendingDeletion");
  const { data } = useQuery({
    queryKey: ["snapshots", pendingDeletion],
    queryFn: () => dispatch(listSnapshots()),
  });
  return data ?? [];
}
