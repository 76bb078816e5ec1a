import { Platform } from "react-native";

import { registerApp } from "@/app/registerApp";
import { createDeviceServices } from "@/lib/integrations/createDeviceServices";

import { DevOverlay } from "./DevOverlay";
import { createPreviewServices } from "./preview/createPreviewServices";
import { withDevControls } from "./withDevControls";

const services = Platform.OS === "web" ? createPreviewServices() : createDeviceServices();

registerApp(withDevControls(services), DevOverlay);
