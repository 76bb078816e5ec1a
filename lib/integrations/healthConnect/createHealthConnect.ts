import type { HealthData } from "@/lib/ports/HealthData";

export function createHealthConnect(): HealthData {
  return {};
}
