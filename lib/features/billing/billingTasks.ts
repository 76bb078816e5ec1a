import { refreshPremiumGrant } from "@/lib/data/billing/billingThunks";
import type { FeatureTasks } from "@/lib/features/shell/FeatureTasks";

export const billingTasks: FeatureTasks = { runOnForeground: refreshPremiumGrant };
