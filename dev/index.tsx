import "@expo/metro-runtime";

import Constants from "expo-constants";

import { registerApp } from "@/components/app/register-app";
import { createDeviceServices } from "@/services/device-services";
import { createNetworkTransport } from "@/services/server-transport";

import { DevPanel } from "./panel/DevPanel";
import { createDevBilling } from "./stand-ins/dev-billing";
import { createDevBookSource } from "./stand-ins/dev-book-source";
import { createDevServerTransport } from "./stand-ins/dev-server-transport";

const DEV_API_PORT = 8000;

// The API runs on the machine that serves the bundle, so a phone on the same network reaches it with no set-up.
const bundlerHost = Constants.expoConfig?.hostUri?.split(":")[0] ?? window.location.hostname;
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${bundlerHost}:${DEV_API_PORT}`;
const deviceServices = createDeviceServices(apiUrl);

registerApp({
    ...deviceServices,
    billing: createDevBilling(),
    bookSource: createDevBookSource(deviceServices.bookSource),
    serverTransport: createDevServerTransport(createNetworkTransport(apiUrl)),
    DevPanel,
});
