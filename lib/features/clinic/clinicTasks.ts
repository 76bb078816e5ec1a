import type { FeatureTasks } from "@/lib/features/shell/FeatureTasks";

export const clinicTasks: FeatureTasks = {};
