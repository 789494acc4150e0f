import { createContext } from "react";

import type { SignedInState } from "@/stores/sessionStore";

/**
 * The root provides this around the signed-in screens. They read it instead of the store, so they
 * never render with a signed-out state while they unmount.
 */
export const SignedInContext = createContext<SignedInState | null>(null);
