import type { Dependencies } from "../dependencies";
import type { AccessTokenClaims } from "./accessTokens";

export interface AppEnvironment {
  Variables: {
    dependencies: Dependencies;
    /** Set on routes that spread `authenticated`. */
    auth: AccessTokenClaims;
  };
}
