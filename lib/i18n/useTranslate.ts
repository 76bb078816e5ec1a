import { createContext, useContext, useMemo } from "react";

import type { Role } from "@/lib/contracts/profile";

import { createTranslate, type Translate } from "./translate";

export const RoleContext = createContext<Role>("patient");

export function useTranslate(): Translate {
  const role = useContext(RoleContext);
  return useMemo(() => createTranslate(role), [role]);
}
