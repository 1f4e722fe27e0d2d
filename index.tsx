import "@expo/metro-runtime";

import { registerApp } from "@/components/app/register-app";
import { createDeviceServices } from "@/services/device-services";

registerApp(createDeviceServices(process.env.EXPO_PUBLIC_API_URL));
