import { registerApp } from "@/app/registerApp";
import { createDeviceServices } from "@/lib/integrations/createDeviceServices";

registerApp(createDeviceServices());
