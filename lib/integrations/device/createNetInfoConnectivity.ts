import type { Connectivity } from "@/lib/ports/Connectivity";

export function createNetInfoConnectivity(): Connectivity {
  return {};
}
