import { FirebaseError, initializeApp, type FirebaseOptions } from "firebase/app";
import {
  AuthErrorCodes,
  initializeAuth,
  signInAnonymously,
  signOut,
  type Auth,
  type Persistence,
} from "firebase/auth";
import {
  doc,
  getDoc,
  getFirestore,
  setLogLevel,
  updateDoc,
  writeBatch,
  type Firestore,
} from "firebase/firestore/lite";
import { getFunctions, httpsCallable, type Functions } from "firebase/functions";

import { DAILY_COLLECTION, FUNCTIONS_REGION, LINKS_COLLECTION } from "@/lib/contracts/clinicApi";
import type { DailyUpload } from "@/lib/contracts/dailyAggregate";

const REMOVED_USER_ERROR_CODES: string[] = [
  AuthErrorCodes.TOKEN_EXPIRED,
  AuthErrorCodes.USER_DELETED,
  AuthErrorCodes.USER_DISABLED,
];

/**
 * The SDK calls, which reject on any failure. Firestore is the lite build: the full one keeps an
 * offline write in memory and sends it later, possibly after a pause.
 */
export class FirebaseClient {
  readonly auth: Auth;
  readonly firestore: Firestore;
  readonly functions: Functions;

  constructor(options: FirebaseOptions, persistence: Persistence, appName?: string) {
    // Firestore logs the body of a failed write, which holds health values.
    setLogLevel("silent");
    const app = initializeApp(options, appName);
    this.auth = initializeAuth(app, { persistence });
    this.firestore = getFirestore(app);
    this.functions = getFunctions(app, FUNCTIONS_REGION);
  }

  /** Resolves to null when there is no credential, or the server has removed its user. */
  async getSignedInUid(): Promise<string | null> {
    await this.auth.authStateReady();
    const user = this.auth.currentUser;
    try {
      // A callable ignores a failed token refresh, and goes out with no token.
      await user?.getIdToken();
      return user?.uid ?? null;
    } catch (error) {
      const isRemoved =
        error instanceof FirebaseError && REMOVED_USER_ERROR_CODES.includes(error.code);
      if (!isRemoved) throw error;
      await this.signOut();
      return null;
    }
  }

  async signIn(): Promise<string> {
    return (await this.getSignedInUid()) ?? (await signInAnonymously(this.auth)).user.uid;
  }

  signOut(): Promise<void> {
    return signOut(this.auth);
  }

  async callFunction(name: string, request: object): Promise<unknown> {
    return (await httpsCallable(this.functions, name)(request)).data;
  }

  async hasLink(uid: string): Promise<boolean> {
    return (await getDoc(doc(this.firestore, LINKS_COLLECTION, uid))).exists();
  }

  writeLinkActive(uid: string, active: boolean): Promise<void> {
    return updateDoc(doc(this.firestore, LINKS_COLLECTION, uid), { active });
  }

  writeDays(uid: string, days: readonly DailyUpload[]): Promise<void> {
    const batch = writeBatch(this.firestore);
    for (const { date, aggregate } of days) {
      const reference = doc(this.firestore, LINKS_COLLECTION, uid, DAILY_COLLECTION, date);
      if (aggregate) batch.set(reference, aggregate);
      else batch.delete(reference);
    }
    return batch.commit();
  }
}
