import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "@/app/App";
import { NATIVE_VIEWS } from "@/components/device/nativeViews";
import { getBuildSettings } from "@/services/device/expo/buildSettings";
import { createExpoServices } from "@/services/device/expo/createExpoServices";
import { defineBackgroundSyncTask } from "@/services/device/expo/syncTriggers";
import { createRuntime } from "@/services/runtime";

const runtime = createRuntime(createExpoServices(getBuildSettings(), NATIVE_VIEWS));

defineBackgroundSyncTask(() => runtime.syncInBackground());
registerRootComponent(() => createElement(App, { runtime }));
