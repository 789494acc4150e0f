import accounts from "@/dev/accounts.json";

export interface Credentials {
  email: string;
  password: string;
}

/** The part before `@` in dev/accounts.json, such as `technician`, or a whole address. */
export type AccountName = string;

export function getCredentials(account: AccountName | Credentials): Credentials {
  if (typeof account !== "string") return account;
  const match = accounts.find(({ email }) => email === account || email.startsWith(`${account}@`));
  if (!match) throw new Error(`dev/accounts.json has no account named ${account}`);
  return { email: match.email, password: match.password };
}
