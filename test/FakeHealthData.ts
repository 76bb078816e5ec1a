import type { HealthData } from "@/lib/ports/HealthData";

export class FakeHealthData implements HealthData {}
