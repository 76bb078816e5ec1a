export type ReportParams = { ReportBuilder: undefined; Paywall: undefined };

export const reportRoutes = <></>;
