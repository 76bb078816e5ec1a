import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
  type RulesTestEnvironment,
} from "@firebase/rules-unit-testing";
import { setLogLevel } from "firebase/firestore";

import { METRIC_RANGES } from "@/lib/contracts/dailyAggregate";

const LINK_PATH = "clinicLinks/patient";
const DAY_PATH = `${LINK_PATH}/daily/2027-01-10`;
const LINK = { code: "RIVER234", clinicId: "riverside", active: true };
const DAY = { score: 5, scoreType: "HBI", adherencePct: 50, metricMeans: { rhr: 61.5 } };

let environment: RulesTestEnvironment;

function connectAs(uid: string | null, claims = {}) {
  const context = uid
    ? environment.authenticatedContext(uid, claims)
    : environment.unauthenticatedContext();
  return context.firestore();
}
const connectOwner = () => connectAs("patient");
const connectStaff = () => connectAs("nurse", { clinicId: "riverside" });

const OUTSIDERS = {
  "a signed-out caller": () => connectAs(null),
  "another user": () => connectAs("stranger"),
  "another clinic's staff": () => connectAs("doctor", { clinicId: "hillside" }),
};

/** Null deletes the document. */
function writeAsServer(path: string, data: object | null) {
  return environment.withSecurityRulesDisabled(async (context) => {
    const reference = context.firestore().doc(path);
    await (data ? reference.set(data) : reference.delete());
  });
}

beforeAll(async () => {
  setLogLevel("silent");
  // The project, the address and the rules are those of the emulator run.
  environment = await initializeTestEnvironment({});
});

beforeEach(async () => {
  await environment.clearFirestore();
  await writeAsServer(LINK_PATH, LINK);
  await writeAsServer(DAY_PATH, DAY);
});

afterAll(() => environment.cleanup());

describe("the owner", () => {
  test.each([
    DAY,
    { score: 68, scoreType: "HBI" },
    { score: 19, scoreType: "SCCAI" },
    { adherencePct: 0 },
  ])("can write the day %j", (day) => assertSucceeds(connectOwner().doc(DAY_PATH).set(day)));

  test.each([
    { ...DAY, note: "Cramps" },
    { ...DAY, plan: "lifetime" },
    { metricMeans: { weight: 70 } },
    { metricMeans: { rhr: "61" } },
    { metricMeans: { rhr: NaN } },
    { metricMeans: "Maya" },
    { score: 5 },
    { scoreType: "HBI" },
    { score: 5, scoreType: "Maya" },
    { score: -1, scoreType: "HBI" },
    { score: 2.5, scoreType: "HBI" },
    { score: 69, scoreType: "HBI" },
    { score: 20, scoreType: "SCCAI" },
    { adherencePct: -1 },
    { adherencePct: 101 },
    { adherencePct: null },
  ])("cannot write the day %j", (day) => assertFails(connectOwner().doc(DAY_PATH).set(day)));

  test.each(Object.entries(METRIC_RANGES))(
    "can write %s only in %j",
    async (metric, { min, max }) => {
      const reference = connectOwner().doc(DAY_PATH);
      const writeValue = (value: number) => reference.set({ metricMeans: { [metric]: value } });
      await assertSucceeds(writeValue(min));
      await assertSucceeds(writeValue(max));
      await assertFails(writeValue(min - 0.1));
      await assertFails(writeValue(max + 0.1));
    },
  );

  test.each(["Maya", "2027-13-01", "2027-01-10 Maya"])("cannot name a day %j", (id) =>
    assertFails(connectOwner().doc(`${LINK_PATH}/daily/${id}`).set(DAY)),
  );

  test.each([
    ["paused", { ...LINK, active: false }],
    ["missing", null],
  ])("cannot write or delete a day while the link is %s", async (_state, link) => {
    await writeAsServer(LINK_PATH, link);
    await assertFails(connectOwner().doc(DAY_PATH).set(DAY));
    await assertFails(connectOwner().doc(DAY_PATH).delete());
  });

  test("can delete a day", () => assertSucceeds(connectOwner().doc(DAY_PATH).delete()));

  test("can read the link", () => assertSucceeds(connectOwner().doc(LINK_PATH).get()));

  test("can pause the link", () =>
    assertSucceeds(connectOwner().doc(LINK_PATH).update({ active: false })));

  test.each([{ clinicId: "hillside" }, { code: "OTHER234" }, { active: "yes" }, { role: "staff" }])(
    "cannot update the link with %j",
    (changes) => assertFails(connectOwner().doc(LINK_PATH).update(changes)),
  );

  test("cannot create a link", async () => {
    await writeAsServer(LINK_PATH, null);
    await assertFails(connectOwner().doc(LINK_PATH).set(LINK));
  });

  test("cannot delete the link", () => assertFails(connectOwner().doc(LINK_PATH).delete()));
});

describe("the clinic's staff", () => {
  test("can query the clinic's links", async () => {
    const query = connectStaff().collection("clinicLinks").where("clinicId", "==", "riverside");
    expect((await query.get()).docs.map(({ id }) => id)).toEqual(["patient"]);
  });

  test("can read a patient's days", async () => {
    const days = await connectStaff().collection(`${LINK_PATH}/daily`).get();
    expect(days.docs.map((day) => day.data())).toEqual([DAY]);
  });

  test("cannot list every link", () => assertFails(connectStaff().collection("clinicLinks").get()));

  test("cannot query days across patients", () =>
    assertFails(connectStaff().collectionGroup("daily").get()));

  test("cannot query another clinic's links", () =>
    assertFails(
      connectStaff().collection("clinicLinks").where("clinicId", "==", "hillside").get(),
    ));
});

describe.each(Object.entries(OUTSIDERS))("%s", (_name, connect) => {
  test.each([LINK_PATH, DAY_PATH])("cannot read %s", (path) =>
    assertFails(connect().doc(path).get()),
  );
});

describe.each(Object.entries({ ...OUTSIDERS, "the clinic's staff": connectStaff }))(
  "%s",
  (_name, connect) => {
    test("cannot write a day", () => assertFails(connect().doc(DAY_PATH).set(DAY)));

    test("cannot delete a day", () => assertFails(connect().doc(DAY_PATH).delete()));

    test("cannot pause the link", () =>
      assertFails(connect().doc(LINK_PATH).update({ active: false })));
  },
);

describe.each([
  "referralCodes/RIVER234",
  "clinics/riverside",
  "redeemAttempts/patient",
  "roles/patient",
  "entitlements/patient",
  `${LINK_PATH}/entitlements/premium`,
])("%s", (path) => {
  test.each([
    ["a patient", connectOwner],
    ["staff", connectStaff],
  ])("is closed to %s", async (_name, connect) => {
    await writeAsServer(path, { clinicId: "riverside" });
    await assertFails(connect().doc(path).get());
    await assertFails(connect().doc(path).set({ role: "staff", status: "premium" }));
  });
});
