import type { ReactElement } from "react";

import { useStackNavigation } from "@/app/navigation/Stack";
import { FlareRiskCard } from "@/lib/features/flareRisk/FlareRiskCard";
import { useFlareRisk } from "@/lib/features/flareRisk/useFlareRisk";

export function HomeFlareRisk(): ReactElement {
  const navigation = useStackNavigation();
  const result = useFlareRisk();
  return <FlareRiskCard result={result} onPress={() => navigation.navigate("FlareRisk")} />;
}
