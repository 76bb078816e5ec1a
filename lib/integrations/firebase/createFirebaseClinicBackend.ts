import type { ClinicBackend } from "@/lib/ports/ClinicBackend";

export function createFirebaseClinicBackend(): ClinicBackend {
  return {};
}
