import { registerRootComponent } from "expo";

import { createApp } from "./src/app/create-app";
import { phoneServices } from "./src/services/phone-services";

const apiUrl = process.env.EXPO_PUBLIC_API_URL as string | undefined;
if (!apiUrl) throw new Error("Build the app with EXPO_PUBLIC_API_URL set to the server's address.");

registerRootComponent(createApp({ ...phoneServices, apiUrl }));
