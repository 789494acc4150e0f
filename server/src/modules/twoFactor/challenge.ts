import { ACCOUNT_ERROR_CODES } from "@domain/account";

import { runAccountTransaction } from "../../database/transaction";
import type { Dependencies } from "../../dependencies";
import { ApiError } from "../../errors";
import type { TokenPair } from "../../schemas/account";
import { consumeOneTimeToken, findOneTimeTokenUid } from "../auth/oneTimeTokens";
import { startSession } from "../auth/sessions";
import { lockUser } from "../auth/users";
import { consumeCurrentCode, limitCodeAttempts } from "./codes";

/** Completes a sign-in. A wrong code rolls back, so the challenge can be tried again. */
export async function verifyChallenge(
  dependencies: Dependencies,
  totpChallenge: string,
  code: string,
): Promise<TokenPair> {
  const uid = await runAccountTransaction(dependencies, null, (transaction) =>
    findOneTimeTokenUid(transaction, "totp_challenge", totpChallenge),
  );
  if (!uid) throw createChallengeExpiredError();

  return limitCodeAttempts(dependencies, uid, async (transaction) => {
    await lockUser(transaction, uid);
    if (!(await consumeOneTimeToken(transaction, "totp_challenge", totpChallenge))) {
      throw createChallengeExpiredError();
    }
    await consumeCurrentCode(dependencies, transaction, uid, code);
    return startSession(dependencies, transaction, uid);
  });
}

function createChallengeExpiredError(): ApiError {
  const message = "This sign-in has expired. Sign in again.";
  return new ApiError(401, ACCOUNT_ERROR_CODES.challengeExpired, message);
}
