import { DAY_MS } from "@/lib/time/localDate";
import { toInstant } from "@/lib/time/zonedTime";

import { getEntitlement } from "../getEntitlement";

const START = Date.parse("2027-03-20T08:30:00Z");
const trial = { trialStart: toInstant(START) };

const getEntitlementAt = (now: number) => getEntitlement({ trial, premiumGrant: null, now });

test("a new trial has 21 days left", () => {
  expect(getEntitlementAt(START)).toEqual({ status: "trial", daysLeft: 21 });
});

test("the trial still runs one millisecond before 21 days", () => {
  expect(getEntitlementAt(START + 21 * DAY_MS - 1)).toEqual({ status: "trial", daysLeft: 1 });
});

test("the trial ends at exactly 21 days", () => {
  expect(getEntitlementAt(START + 21 * DAY_MS)).toEqual({ status: "free" });
});

test("a clock set before the trial's start shows no more than 21 days", () => {
  expect(getEntitlementAt(START - 90 * DAY_MS)).toEqual({ status: "trial", daysLeft: 21 });
});

test("without a trial the status is free", () => {
  expect(getEntitlement({ trial: null, premiumGrant: null, now: START }).status).toBe("free");
});

describe("premium", () => {
  const expiry = START + 30 * DAY_MS;
  const premiumGrant = { plan: "monthly", expiresAt: toInstant(expiry) } as const;

  test("takes precedence over a running trial", () => {
    expect(getEntitlement({ trial, premiumGrant, now: START }).status).toBe("premium");
  });

  test("lasts until the millisecond before it expires", () => {
    expect(getEntitlement({ trial, premiumGrant, now: expiry - 1 }).status).toBe("premium");
  });

  test("falls back to free when it expires", () => {
    expect(getEntitlement({ trial, premiumGrant, now: expiry })).toEqual({ status: "free" });
  });

  test("never expires on the lifetime plan", () => {
    const now = START + 50 * 365 * DAY_MS;

    expect(getEntitlement({ trial, premiumGrant: { plan: "lifetime" }, now }).status).toBe(
      "premium",
    );
  });
});
