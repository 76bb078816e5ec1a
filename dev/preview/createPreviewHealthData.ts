import type { HealthData } from "@/lib/ports/HealthData";

export function createPreviewHealthData(): HealthData {
  return {};
}
