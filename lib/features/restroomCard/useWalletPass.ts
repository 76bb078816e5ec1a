import { useMutation } from "@tanstack/react-query";
import { useContext } from "react";

import type { CardLanguage } from "@/lib/contracts/restroomCard";
import { runSignInRequest, type SignInFailure } from "@/lib/data/sync/runSignInRequest";
import { useIsOnline } from "@/lib/features/clinic/useIsOnline";
import { useAppDispatch } from "@/lib/features/shell/storeHooks";
import { useServices } from "@/lib/features/shell/useServices";
import { RoleContext } from "@/lib/i18n/useTranslate";

type WalletProblem = SignInFailure["status"] | "cannotOpen";

type WalletPass = {
  addPass: () => void;
  isPending: boolean;
  /** False when a request could only fail. */
  isAvailable: boolean;
  problem: WalletProblem | null;
};

export function useWalletPass(language: CardLanguage): WalletPass {
  const dispatch = useAppDispatch();
  const role = useContext(RoleContext);
  const { clinicBackend, crashReporter, links } = useServices();
  const isOnline = useIsOnline();

  async function openPassLink(): Promise<WalletProblem | null> {
    const result = await dispatch(
      runSignInRequest((backend) => backend.createWalletPassLink({ language, role })),
    );
    // The offline text follows the connection, so a stored result must not outlast it.
    if (result.status === "offline") return "failed";
    if (result.status !== "created") return result.status;
    return links.openUrl(result.url).then(
      () => null,
      () => "cannotOpen",
    );
  }

  const { mutate, data, isError, isPending } = useMutation({
    mutationFn: openPassLink,
    onError: (error) => crashReporter.reportError(error),
  });

  function getProblem(): WalletProblem | null {
    if (!clinicBackend.isConfigured()) return "notConfigured";
    if (!isOnline) return "offline";
    return isError ? "failed" : (data ?? null);
  }

  const problem = getProblem();
  const isAvailable = problem !== "notConfigured" && problem !== "offline";
  return { addPass: () => mutate(), isPending, isAvailable, problem };
}
