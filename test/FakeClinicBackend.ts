import type { ClinicBackend } from "@/lib/ports/ClinicBackend";

export class FakeClinicBackend implements ClinicBackend {}
