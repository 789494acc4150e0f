import type { NativeViews } from "@/services/device/nativeViews";

import { CameraCodeScanner } from "./CameraCodeScanner";
import { SystemDateTimePicker } from "./SystemDateTimePicker";

export const NATIVE_VIEWS: NativeViews = {
  CodeScanner: CameraCodeScanner,
  DateTimePicker: SystemDateTimePicker,
};
