import { screen } from "@testing-library/react-native";

import type { BillingOutcome } from "@/dev/FakeBilling";
import type { StorageSeed } from "@/dev/samples/seedStorage";
import type { Report } from "@/lib/contracts/report";
import { getDocumentKey } from "@/lib/data/storage/registry";
import { DAY_MS } from "@/lib/time/localDate";

import {
  enterForeground,
  openTab,
  pressButton,
  pressRole,
  renderApp,
  restartApp,
} from "../renderApp";

const ENDED_TRIAL = { trial: { trialStart: "2026-01-01T00:00:00.000Z" } };

function buildCountedReport(createdAt: string): Report {
  const date = createdAt.slice(0, 10);
  return {
    id: date,
    createdAt,
    rangeStart: date,
    rangeEnd: date,
    filePath: null,
    countedFree: true,
  };
}

async function openPaywall(seed: StorageSeed, outcome: BillingOutcome = "succeed") {
  const app = await renderApp(seed);
  app.services.billing.outcome.setValue(outcome);
  await pressButton("Settings");
  await pressButton(/Your plan/);
  await screen.findByText(/Annual|The store can’t be reached/);
  return app;
}

test("the paywall shows the trial days left and the three plans", async () => {
  await openPaywall({ trial: { trialStart: "2027-01-06T08:30:00.000Z" } });

  expect(screen.getByText("17 days left in your trial")).toBeVisible();
  expect(screen.getAllByRole("radio", { name: /Monthly|Annual|Lifetime/ })).toHaveLength(3);
});

test("the refill date is the local date, 365 days after the older counted report", async () => {
  const reports = ["2026-11-02T10:00:00.000Z", "2026-03-04T23:30:00.000Z"].map(buildCountedReport);
  await openPaywall({ ...ENDED_TRIAL, reports });

  expect(screen.getByText("Your next free report arrives on Mar 5, 2027.")).toBeVisible();
});

test("buying the selected plan makes the plan premium", async () => {
  await openPaywall(ENDED_TRIAL);
  await pressRole("radio", /Monthly/);
  await pressButton("Subscribe for $3.99 a month");
  await pressButton(/Your plan/);

  expect(screen.getByText("Monthly plan, paid through Feb 9, 2027.")).toBeVisible();
});

test("a cancelled purchase stays on the paywall without an error", async () => {
  await openPaywall(ENDED_TRIAL, "cancel");
  await pressButton(/^Subscribe/);

  expect(screen.getByRole("button", { name: /^Subscribe/ })).toBeEnabled();
  expect(screen.queryByText(/can’t be reached/)).toBeNull();
});

test("a purchase that cannot reach the store keeps the plan, and a retry completes it", async () => {
  const { services } = await openPaywall(ENDED_TRIAL);
  services.billing.outcome.setValue("fail");
  await pressButton(/^Subscribe/);
  expect(screen.getByText("2 free reports left")).toBeVisible();

  services.billing.outcome.setValue("succeed");
  await pressButton("Try again");
  expect(screen.getByText("Thank you. Your reports are now unlimited.")).toBeVisible();
});

test("plans that could not be loaded appear after a retry", async () => {
  const { services } = await openPaywall(ENDED_TRIAL, "fail");
  services.billing.outcome.setValue("succeed");
  await pressButton("Try again");

  expect(await screen.findByText("Annual · $24.99")).toBeVisible();
});

test("a build that sells nothing says so and offers no purchase", async () => {
  await openPaywall(ENDED_TRIAL, "unavailable");

  expect(screen.getByText(/Purchases are not available/)).toBeVisible();
  expect(screen.queryByRole("button", { name: /^Subscribe/ })).toBeNull();
});

test("a restore without a purchase says that none was found", async () => {
  await openPaywall(ENDED_TRIAL);
  await pressButton("Restore a purchase");

  expect(screen.getByText(/no active Ebbline purchase/)).toBeVisible();
});

test("a purchase that cannot be cached points to Restore", async () => {
  const { services } = await openPaywall(ENDED_TRIAL);
  services.keyValueStore.failWrites();
  await pressButton(/^Subscribe/);

  expect(screen.getByText(/The store confirmed your purchase/)).toBeVisible();
});

test("premium that expires while the store is unreachable falls back to free", async () => {
  const { services } = await renderApp(ENDED_TRIAL);
  await services.billing.purchase("monthly");
  await enterForeground(services);
  await openTab("Records");
  expect(screen.getByText("Unlimited reports")).toBeVisible();

  services.billing.outcome.setValue("fail");
  services.clock.advance(30 * DAY_MS);
  await enterForeground(services);
  expect(screen.getByText("2 free reports left")).toBeVisible();
});

test("no count of free reports is shown while the stored reports are unreadable", async () => {
  const { services } = await renderApp(ENDED_TRIAL);
  services.keyValueStore.items.set(getDocumentKey("reports"), "{");
  await restartApp(services);
  await openTab("Records");

  expect(screen.getByText(/could not open: reports/)).toBeVisible();
  expect(screen.queryByText(/free reports left/)).toBeNull();
});
