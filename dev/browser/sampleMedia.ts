import { Asset } from "expo-asset";

import clip from "../media/clip.mp4";
import gauge from "../media/gauge.jpg";
import lockout from "../media/lockout.jpg";
import motor from "../media/motor.jpg";

export const SAMPLE_MEDIA_URIS = {
  clip: Asset.fromModule(clip).uri,
  gauge: Asset.fromModule(gauge).uri,
  lockout: Asset.fromModule(lockout).uri,
  motor: Asset.fromModule(motor).uri,
};
