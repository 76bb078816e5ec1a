/** The CLI treats a `demo-` project as one with no cloud resources. */
export const DEV_PROJECT_ID = "demo-ebbline";

export const DEMO_CLINIC = { id: "riverside", name: "Riverside IBD Clinic" };

/** Each start of the emulators restores them. */
export const DEMO_CODES = {
  valid: ["RIVER234", "RIVER345", "RIVER456", "RIVER567", "RIVER678"],
  expired: "EXPIRED2",
  used: "USEDCODE",
} as const;
