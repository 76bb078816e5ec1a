import type { RedeemResponse } from "@/lib/contracts/clinicApi";
import type { DailyUpload } from "@/lib/contracts/dailyAggregate";
import type { WalletPassRequest, WalletPassResponse } from "@/lib/contracts/restroomCard";

/**
 * `offline`: the phone has no connection. `failed`: a timeout or a server error. After either, the
 * request may have been applied, so every method is safe to repeat.
 */
export type BackendFailure = { status: "offline" | "failed" | "notConfigured" };

/** `linkLost`: the server has no such link, or this phone no longer has the credential of `uid`. */
export type LinkResult = { status: "succeeded" | "linkLost" } | BackendFailure;

/** The server of clinic sync and Wallet. Each request has a timeout, and resolves with a status. */
export type ClinicBackend = {
  /** False in a build with no Firebase settings. */
  isConfigured(): boolean;
  /**
   * The uid of this phone's anonymous user, or null when it has none. It makes no request. The uid
   * and the credential are stored under keys that start with `firebase:`.
   */
  getStoredUid(): Promise<string | null>;
  /** Signs in anonymously on first use. */
  redeemReferralCode(code: string): Promise<RedeemResponse | BackendFailure>;
  /** Signs in anonymously on first use. */
  createWalletPassLink(request: WalletPassRequest): Promise<WalletPassResponse | BackendFailure>;
  setLinkActive(uid: string, active: boolean): Promise<LinkResult>;
  /** Atomic. It fails while the server's link is not active. */
  uploadDays(uid: string, days: readonly DailyUpload[]): Promise<LinkResult>;
  /** Removes the link and its daily documents. */
  unlinkClinic(uid: string): Promise<LinkResult>;
  /**
   * Removes every document of the anonymous user, then the user, then the local credential. With
   * no credential it also succeeds, because that is the state after a lost response. Only
   * `unlinkClinic` proves that a link is gone.
   */
  deleteAllRemote(): Promise<{ status: "succeeded" } | BackendFailure>;
};
