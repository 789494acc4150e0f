import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { App } from "@/app/App";
import { createRuntime } from "@/services/runtime";

import { DevMenu } from "./menu/DevMenu";
import type * as PhoneServices from "./phone/createPhoneServices";
import { addSimulations } from "./simulation/addSimulations";
import { createFakePushGateway } from "./simulation/fakePushGateway";

/* eslint-disable @typescript-eslint/no-require-imports -- each module loads only on its platform */
const { createServices, defineBackgroundSyncTask }: typeof PhoneServices =
  Platform.OS === "web"
    ? require("./browser/createBrowserServices")
    : require("./phone/createPhoneServices");
/* eslint-enable @typescript-eslint/no-require-imports */

const services = addSimulations(createServices());
const pushGateway = createFakePushGateway(services.pushGateway);
const runtime = createRuntime({ ...services, pushGateway });

function DevApp(): ReactElement {
  return (
    <SafeAreaProvider>
      <App runtime={runtime} />
      <DevMenu runtime={runtime} pushGateway={pushGateway} />
    </SafeAreaProvider>
  );
}

defineBackgroundSyncTask(() => runtime.syncInBackground());
registerRootComponent(DevApp);
