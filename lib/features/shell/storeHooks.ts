import { createContext, useContext } from "react";
import { useDispatch, useSelector } from "react-redux";

import type { Profile } from "@/lib/contracts/profile";
import type { DocumentName, Documents } from "@/lib/data/storage/registry";
import { isDocumentUnreadable } from "@/lib/data/storage/storageSelectors";
import type { AppDispatch, AppState } from "@/lib/data/store";
import type { LocalDate } from "@/lib/time/localDate";

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<AppState>();

export function useDocument<Name extends DocumentName>(name: Name): Documents[Name] {
  return useAppSelector((state) => state.storage.documents[name]);
}

/** While this is true, `useDocument` returns the default value, which a screen must not show. */
export function useIsDocumentUnreadable(name: DocumentName): boolean {
  return useAppSelector((state) => isDocumentUnreadable(state.storage, name));
}

/** A context, so that screens unmount before they can see the profile that a deletion removed. */
export const ProfileContext = createContext<Profile | null>(null);

/** For screens that only exist after onboarding. */
export function useProfile(): Profile {
  const profile = useContext(ProfileContext);
  if (!profile) throw new Error("useProfile requires a completed onboarding: profile=null");
  return profile;
}

export function useToday(): LocalDate {
  return useAppSelector((state) => state.clock.today);
}

/** Epoch milliseconds. The component renders again each minute. */
export function useNow(): number {
  return useAppSelector((state) => state.clock.now);
}

export function useTimeZone(): string {
  return useAppSelector((state) => state.clock.timeZone);
}
