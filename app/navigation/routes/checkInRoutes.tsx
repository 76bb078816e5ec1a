export type CheckInParams = {
  CheckInHistory: undefined;
  CheckInDetail: { date: string };
  CustomSymptoms: undefined;
  WatchCheckIn: undefined;
};
export type CheckInTabParams = undefined;

export const checkInRoutes = <></>;
