export type RecordParams = { AppointmentDetail: { appointmentId: string } };
export type RecordsTabParams = undefined;

export const recordRoutes = <></>;
