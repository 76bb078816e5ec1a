import { importHealthData } from "@/lib/data/health/importHealthData";
import type { FeatureTasks } from "@/lib/features/shell/FeatureTasks";

export const wearableTasks: FeatureTasks = {
  runOnForeground: () => importHealthData(),
  runPeriodically: () => importHealthData({ isBackground: true }),
};
