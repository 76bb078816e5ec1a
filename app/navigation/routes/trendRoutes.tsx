import { MetricDetailScreen } from "@/app/screens/trends/MetricDetailScreen";
import type { TrendDayCount } from "@/lib/features/trends/TrendMetric";

import { Stack } from "../Stack";

export type TrendParams = {
  MetricDetail: { metricKey: string; title: string; dayCount: TrendDayCount };
};

export const trendRoutes = <Stack.Screen name="MetricDetail" component={MetricDetailScreen} />;
