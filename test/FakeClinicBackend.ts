import type { RedeemResponse, RemoteLink } from "@/lib/contracts/clinicApi";
import type { DailyAggregate, DailyUpload } from "@/lib/contracts/dailyAggregate";
import { WALLET_SAVE_URL_PREFIX, type WalletPassRequest } from "@/lib/contracts/restroomCard";
import type { BackendFailure, ClinicBackend, LinkResult } from "@/lib/ports/ClinicBackend";

export const FAKE_LINK: RemoteLink = {
  uid: "anonymous-uid",
  code: "RIVER234",
  clinicId: "riverside",
  clinicName: "Riverside IBD Clinic",
};

/** A server with one clinic and the one valid code of `FAKE_LINK`. */
export class FakeClinicBackend implements ClinicBackend {
  uid: string | null = null;
  link: (RemoteLink & { active: boolean }) | null = null;
  readonly days = new Map<string, DailyAggregate>();
  /** The method name of each request, also of those that failed. */
  readonly requests: string[] = [];
  /** While it is set, every request resolves to it and changes nothing. */
  failure: BackendFailure["status"] | null = null;
  /** The answer to any code but the valid one. */
  refusal: RedeemResponse = { status: "invalid" };
  /** Runs while a request is in flight. Await in it to delay the request. */
  duringRequest: (methodName: string) => Promise<unknown> | void = () => undefined;

  /** Sets the state after a redeemed code. */
  seedLink(): void {
    this.uid = FAKE_LINK.uid;
    this.link = { ...FAKE_LINK, active: true };
  }

  isConfigured(): boolean {
    return this.failure !== "notConfigured";
  }

  async getStoredUid(): Promise<string | null> {
    return this.uid;
  }

  redeemReferralCode(code: string) {
    return this.sendRequest("redeemReferralCode", (): RedeemResponse => {
      this.uid = FAKE_LINK.uid;
      if (code !== FAKE_LINK.code) return this.refusal;
      this.seedLink();
      return { status: "linked", link: FAKE_LINK };
    });
  }

  createWalletPassLink({ language, role }: WalletPassRequest) {
    return this.sendRequest("createWalletPassLink", () => {
      this.uid = FAKE_LINK.uid;
      return { status: "created" as const, url: `${WALLET_SAVE_URL_PREFIX}${language}.${role}` };
    });
  }

  setLinkActive(_uid: string, active: boolean) {
    return this.sendRequest("setLinkActive", (): LinkResult => {
      if (!this.link) return { status: "linkLost" };
      this.link.active = active;
      return { status: "succeeded" };
    });
  }

  uploadDays(_uid: string, days: readonly DailyUpload[]) {
    return this.sendRequest("uploadDays", (): LinkResult => {
      if (!this.link?.active) return { status: "failed" };
      for (const { date, aggregate } of days) {
        if (aggregate) this.days.set(date, aggregate);
        else this.days.delete(date);
      }
      return { status: "succeeded" };
    });
  }

  unlinkClinic(uid: string) {
    return this.sendRequest("unlinkClinic", (): LinkResult =>
      uid === this.uid ? this.removeDocuments() : { status: "linkLost" },
    );
  }

  async deleteAllRemote() {
    if (this.uid === null) return { status: "succeeded" as const };
    return this.sendRequest("deleteAllRemote", () => {
      this.uid = null;
      return this.removeDocuments();
    });
  }

  private removeDocuments() {
    this.link = null;
    this.days.clear();
    return { status: "succeeded" as const };
  }

  private async sendRequest<Result>(
    methodName: string,
    applyRequest: () => Result,
  ): Promise<Result | BackendFailure> {
    this.requests.push(methodName);
    await this.duringRequest(methodName);
    return this.failure ? { status: this.failure } : applyRequest();
  }
}
