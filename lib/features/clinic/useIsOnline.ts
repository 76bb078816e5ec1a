import { useEffect, useState } from "react";

import { useServices } from "@/lib/features/shell/useServices";

export function useIsOnline(): boolean {
  const { connectivity } = useServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => {
    void connectivity.isOnline().then(setIsOnline);
    return connectivity.addChangeListener(setIsOnline);
  }, [connectivity]);
  return isOnline;
}
