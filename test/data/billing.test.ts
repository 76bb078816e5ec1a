import type { PremiumGrant } from "@/lib/contracts/entitlement";
import {
  purchasePlan,
  refreshPremiumGrant,
  restorePurchase,
} from "@/lib/data/billing/billingThunks";
import type { AppStore } from "@/lib/data/store";

import { createSeededServices, startStore } from "../startStore";

const LIFETIME: PremiumGrant = { plan: "lifetime" };

const getCachedGrant = (store: AppStore) => store.getState().storage.documents.premiumGrant;

async function startWithCachedGrant(premiumGrant: PremiumGrant | null) {
  const services = await createSeededServices({ premiumGrant });
  return { services, billing: services.billing, store: await startStore(services) };
}

test("a purchase is cached across a restart", async () => {
  const { services, store } = await startWithCachedGrant(null);
  await store.dispatch(purchasePlan("lifetime"));

  expect(getCachedGrant(await startStore(services))).toEqual(LIFETIME);
});

test.each([
  ["cancel", "cancelled"],
  ["pending", "pending"],
  ["fail", "unreachable"],
  ["unavailable", "unavailable"],
] as const)("a purchase with outcome %s is %s and grants nothing", async (outcome, expected) => {
  const { billing, store } = await startWithCachedGrant(null);
  billing.outcome.setValue(outcome);

  expect(await store.dispatch(purchasePlan("annual"))).toBe(expected);
  expect(getCachedGrant(store)).toBeNull();
});

test("a restore caches the purchase that the store holds", async () => {
  const { billing, store } = await startWithCachedGrant(null);
  billing.grant.setValue(LIFETIME);
  await store.dispatch(restorePurchase());

  expect(getCachedGrant(store)).toEqual(LIFETIME);
});

test("a refresh picks up a renewal", async () => {
  const renewal: PremiumGrant = { plan: "monthly", expiresAt: "2027-02-09T00:00:00.000Z" };
  const { billing, store } = await startWithCachedGrant({
    plan: "monthly",
    expiresAt: "2027-01-09T00:00:00.000Z",
  });
  billing.grant.setValue(renewal);
  await store.dispatch(refreshPremiumGrant());

  expect(getCachedGrant(store)).toEqual(renewal);
});

test("a refresh removes a cached grant that the store does not hold", async () => {
  const { store } = await startWithCachedGrant(LIFETIME);
  await store.dispatch(refreshPremiumGrant());

  expect(getCachedGrant(store)).toBeNull();
});

test("an unreachable store keeps the cached grant", async () => {
  const { billing, store } = await startWithCachedGrant(LIFETIME);
  billing.outcome.setValue("fail");
  await store.dispatch(refreshPremiumGrant());

  expect(getCachedGrant(store)).toEqual(LIFETIME);
});

test("a refresh with nothing new leaves the state untouched", async () => {
  const { store } = await startWithCachedGrant(null);
  const state = store.getState();
  await store.dispatch(refreshPremiumGrant());

  expect(store.getState()).toBe(state);
});

test("a slow refresh does not undo a purchase made in the meantime", async () => {
  const expiredGrant: PremiumGrant = { plan: "monthly", expiresAt: "2026-01-01T00:00:00.000Z" };
  const { billing, store } = await startWithCachedGrant(expiredGrant);
  billing.getEntitlement = async () => {
    await store.dispatch(purchasePlan("lifetime"));
    return null;
  };
  await store.dispatch(refreshPremiumGrant());

  expect(getCachedGrant(store)).toEqual(LIFETIME);
});
