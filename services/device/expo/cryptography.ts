import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";

import type { Cryptography } from "../cryptography";

export const expoCryptography: Cryptography = {
  createId: () => randomUUID(),
  hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
