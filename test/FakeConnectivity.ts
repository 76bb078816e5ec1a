import type { Connectivity } from "@/lib/ports/Connectivity";

export class FakeConnectivity implements Connectivity {}
