import { backup } from "./en/backup";
import { billing } from "./en/billing";
import { checkIn } from "./en/checkIn";
import { clinic } from "./en/clinic";
import { common } from "./en/common";
import { flareRisk } from "./en/flareRisk";
import { home } from "./en/home";
import { medications } from "./en/medications";
import { onboarding } from "./en/onboarding";
import { privacy } from "./en/privacy";
import { records } from "./en/records";
import { reminders } from "./en/reminders";
import { report } from "./en/report";
import { restroomCard } from "./en/restroomCard";
import { settings } from "./en/settings";
import { tips } from "./en/tips";
import { trends } from "./en/trends";
import { wearables } from "./en/wearables";
import { wellness } from "./en/wellness";

/** The interface text. A key with the suffix `_caregiver` replaces its base key for a caregiver. */
export const ENGLISH_TEXT = {
  backup,
  billing,
  checkIn,
  clinic,
  common,
  flareRisk,
  home,
  medications,
  onboarding,
  privacy,
  records,
  reminders,
  report,
  restroomCard,
  settings,
  tips,
  trends,
  wearables,
  wellness,
};
