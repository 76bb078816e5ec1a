import type { ClinicLink } from "@/lib/contracts/clinicLink";
import { runTransaction } from "@/lib/data/storage/runTransaction";
import type { CheckIn } from "@/lib/contracts/checkIn";

import { FAKE_LINK } from "./FakeClinicBackend";
import { TODAY } from "./FakeClock";

/** The local half of `FakeClinicBackend.seedLink`. */
export function buildClinicLink(overrides: Partial<ClinicLink> = {}): ClinicLink {
  return { ...FAKE_LINK, active: true, linkDate: TODAY, ...overrides };
}

/** Stores check-ins of any date, which the form's own thunk would refuse. */
export function putCheckIns(...checkIns: CheckIn[]) {
  return runTransaction((transaction) => transaction.putRecords("checkIns", checkIns));
}
