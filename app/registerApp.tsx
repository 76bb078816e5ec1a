import { registerRootComponent } from "expo";
import type { ComponentType } from "react";

import type { AppServices } from "@/lib/ports/AppServices";

import { AppRoot } from "./AppRoot";
import { startRuntime } from "./runtime/startRuntime";

/** Starts the app on `services`. `Overlay` is drawn over every screen, inside the providers. */
export function registerApp(services: AppServices, Overlay?: ComponentType): void {
  const runtime = startRuntime(services);
  registerRootComponent(() => <AppRoot runtime={runtime}>{Overlay && <Overlay />}</AppRoot>);
}
