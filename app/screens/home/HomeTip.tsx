import type { ReactElement } from "react";

import { TipCard } from "@/lib/features/tips/TipCard";
import { useDailyTip } from "@/lib/features/tips/useDailyTip";

export function HomeTip(): ReactElement | null {
  const tip = useDailyTip();
  return tip && <TipCard tip={tip} />;
}
