import type { AppServices } from "@/lib/ports/AppServices";

/** The Firebase emulators in place of the project, and the dev panel's offline switch. */
export function createDevClinicServices(
  services: AppServices,
): Pick<AppServices, "clinicBackend" | "connectivity"> {
  return { clinicBackend: services.clinicBackend, connectivity: services.connectivity };
}
