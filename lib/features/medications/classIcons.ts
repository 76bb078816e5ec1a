import type { MedicationClass } from "@/lib/contracts/medication";
import type { IconName } from "@/lib/ui/Icon";
import type { Tone } from "@/lib/ui/theme/colors";

export const CLASS_ICONS: Record<MedicationClass, { icon: IconName; tone: Tone }> = {
  biologic: { icon: "water", tone: "biologic" },
  immunomodulator: { icon: "shield-half", tone: "accent" },
  steroid: { icon: "flash", tone: "caution" },
  supportive: { icon: "leaf", tone: "positive" },
  other: { icon: "medical", tone: "accent" },
};
