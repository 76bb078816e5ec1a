import type { HealthSample, WearableLink } from "@/lib/contracts/health";

/**
 * The samples that charts, insights, reports and clinic sync may use. A denied metric is left out,
 * and without a link every metric is. The samples stay in storage and return with the permission.
 */
export function filterGrantedSamples(
  samples: readonly HealthSample[],
  wearableLink: WearableLink | null,
): HealthSample[] {
  const grantedMetrics = new Set(wearableLink?.grantedMetrics);
  return samples.filter(({ metric }) => grantedMetrics.has(metric));
}
