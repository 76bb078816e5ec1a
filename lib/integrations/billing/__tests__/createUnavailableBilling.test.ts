import { createUnavailableBilling } from "../createUnavailableBilling";

const billing = createUnavailableBilling();

test("lists the three plans without prices", async () => {
  expect(await billing.getPlans()).toEqual([
    { plan: "monthly", price: null },
    { plan: "annual", price: null },
    { plan: "lifetime", price: null },
  ]);
});

test("a purchase is unavailable and grants nothing", async () => {
  expect(await billing.purchase("lifetime")).toEqual({ status: "unavailable" });
  expect(await billing.getEntitlement()).toBeNull();
});
