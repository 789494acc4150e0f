import type * as GoogleLibrary from "@react-native-google-signin/google-signin";
import { Platform } from "react-native";

import type { IdentityProvider } from "../identityProvider";

export interface GoogleClientIds {
  /** The audience of the identity token, which the server checks. */
  googleWebClientId?: string;
  googleIosClientId?: string;
}

/** The library throws at import where its native module is missing, as in Expo Go. */
function loadLibrary(): typeof GoogleLibrary {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require("@react-native-google-signin/google-signin");
}

export function createGoogleSignIn(clientIds: GoogleClientIds): IdentityProvider {
  const { googleWebClientId: webClientId, googleIosClientId: iosClientId } = clientIds;
  return {
    isAvailable: async () => Boolean(webClientId && (Platform.OS === "android" || iosClientId)),

    async signIn() {
      const { GoogleSignin } = loadLibrary();
      GoogleSignin.configure({ webClientId, iosClientId });
      await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
      // Otherwise Android reuses the previous account without asking, also on a shared phone.
      await GoogleSignin.signOut();
      const response = await GoogleSignin.signIn();
      if (response.type === "cancelled") return null;
      const { idToken, user } = response.data;
      if (!idToken) throw new Error(`Google returned no idToken for webClientId ${webClientId}`);
      return { identityToken: idToken, displayName: user.name ?? undefined };
    },
  };
}
