import { randomUUID } from "node:crypto";

import type { CheckIn, CheckInAnswers, StoolEntry } from "@/lib/contracts/checkIn";
import type { Profile } from "@/lib/contracts/profile";
import { calculateClinicalScore } from "@/lib/domain/scoring/calculateClinicalScore";

import { TODAY } from "./FakeClock";

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: randomUUID(),
    deviceId: randomUUID(),
    condition: "crohns",
    role: "patient",
    locale: "en-US",
    createdAt: `${TODAY}T08:00:00.000Z`,
    onboardingTipsSeen: ["today", "quickActions", "flareRisk", "nextDose"],
    ...overrides,
  };
}

export function buildAnswers(overrides: Partial<CheckInAnswers> = {}): CheckInAnswers {
  return {
    wellbeing: 0,
    energy: 10,
    pain: 0,
    stools: Math.max(overrides.liquidStools ?? 0, overrides.nightStools ?? 0),
    liquidStools: 0,
    nightStools: 0,
    urgency: 0,
    blood: 0,
    complications: [],
    extraIntestinal: [],
    ...overrides,
  };
}

/** The score follows from the answers unless `overrides` sets one. */
export function buildCheckIn(overrides: Partial<CheckIn> = {}): CheckIn {
  const answers = buildAnswers(overrides);
  const condition = overrides.scoreType === "SCCAI" ? "uc" : "crohns";
  const { score, scoreType } = calculateClinicalScore(condition, answers);
  const date = overrides.date ?? TODAY;
  return {
    id: randomUUID(),
    date,
    customValues: [],
    source: "phone",
    score,
    scoreType,
    updatedAt: `${date}T08:00:00.000Z`,
    ...answers,
  };
}

export function buildStoolEntry(overrides: Partial<StoolEntry> = {}): StoolEntry {
  const date = overrides.date ?? TODAY;
  return {
    id: randomUUID(),
    date,
    time: "08:00",
    loggedAt: `${date}T07:00:00.000Z`,
    isLiquid: false,
    isNocturnal: false,
    blood: 0,
    urgency: 0,
    ...overrides,
  };
}
