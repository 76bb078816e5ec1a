export type ClinicBackend = object;
