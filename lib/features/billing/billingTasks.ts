import type { FeatureTasks } from "@/lib/features/shell/FeatureTasks";

export const billingTasks: FeatureTasks = {};
