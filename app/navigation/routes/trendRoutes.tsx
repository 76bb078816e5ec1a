export type TrendParams = { MetricDetail: { metricKey: string } };

export const trendRoutes = <></>;
