import { createDeviceServices } from "@/platform/device/device-services";
import { registerApp } from "@/register-app";
import { emptyAdSlot } from "./empty-ad-slot";

registerApp({ ...createDeviceServices(), ads: emptyAdSlot });
