import { act, screen } from "@testing-library/react-native";

import { runTransaction } from "@/lib/data/storage/runTransaction";

import { buildCheckIn, buildProfile } from "../checkInBuilders";
import { enterForeground, pressButton, renderApp, restartApp } from "../renderApp";
import { buildTipSeed } from "../tipBuilders";

const DAIRY_TIP = "On days with “Ate dairy”, your HBI averaged 6. On days without, it was 2.";

test("Home shows one tip with its numbers", async () => {
  await renderApp(buildTipSeed());

  expect(screen.getAllByText("Did you know?")).toHaveLength(1);
  expect(screen.getByText(DAIRY_TIP)).toBeVisible();
  expect(screen.getByText(/^10 days compared with 10 days/)).toBeVisible();
});

test("Home shows no tip when no rule holds", async () => {
  await renderApp({ checkIns: [buildCheckIn({ date: "2027-01-09" })] });

  expect(screen.queryByText("Did you know?")).toBeNull();
});

test("a caregiver's tip is about the person they care for", async () => {
  await renderApp({ ...buildTipSeed(), profile: buildProfile({ role: "caregiver" }) });

  expect(screen.getByText(/their HBI averaged 6/)).toBeVisible();
});

test("the tip keeps its text after new check-ins and a restart", async () => {
  const { services, store } = await renderApp(buildTipSeed());
  const customValues = [{ symptomId: "dairy", value: 0 }];
  const checkIns = ["2027-01-09", "2027-01-10"].map((date) =>
    buildCheckIn({ date, liquidStools: 30, customValues }),
  );
  await act(() =>
    store.dispatch(runTransaction((transaction) => transaction.putRecords("checkIns", checkIns))),
  );

  await restartApp(services);

  expect(screen.getByText(DAIRY_TIP)).toBeVisible();
});

test("the next day shows another relevant tip", async () => {
  const { services } = await renderApp(buildTipSeed());

  services.clock.setLocalTime("2027-01-11", "07:00");
  await enterForeground(services);

  expect(await screen.findByText(/^After nights with a bowel movement/)).toBeVisible();
});

test("dismissing the tip shows no other that day, also after a restart", async () => {
  const { services } = await renderApp(buildTipSeed());
  await pressButton("Dismiss this tip");

  await restartApp(services);

  expect(screen.queryByText("Did you know?")).toBeNull();
});

test("Undo brings a dismissed tip back", async () => {
  await renderApp(buildTipSeed());
  await pressButton("Dismiss this tip");

  await pressButton("Undo");

  expect(screen.getByText(DAIRY_TIP)).toBeVisible();
});
