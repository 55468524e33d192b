import { createDeviceServices } from "@/platform/device/device-services";
import { registerApp } from "@/register-app";

registerApp(createDeviceServices());
