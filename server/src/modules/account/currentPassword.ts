import type { Dependencies } from "../../dependencies";
import { checkPassword, createInvalidCredentialsError } from "../auth/passwordSignIn";
import type { UserRow } from "../auth/users";

/** Shares the rate limits of signing in, so that a stolen access token allows no extra guesses. */
export async function assertCurrentPassword(
  dependencies: Dependencies,
  user: UserRow,
  password: string,
  clientAddress: string,
): Promise<void> {
  const attempt = { email: user.email, password, clientAddress };
  if (!(await checkPassword(dependencies, user.passwordHash, attempt))) {
    throw createInvalidCredentialsError("That isn't your current password.");
  }
}
