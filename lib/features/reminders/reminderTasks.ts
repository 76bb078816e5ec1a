import type { FeatureTasks } from "@/lib/features/shell/FeatureTasks";

export const reminderTasks: FeatureTasks = {};
