import type { TokenPair, User } from "@/services/api/types";

import { HttpError } from "./http";

export interface FakeUser extends User {
  password: string;
}

interface SignIn {
  uid: string;
  refreshToken: string;
  previousRefreshToken: string | null;
  isEnded: boolean;
}

const createUnauthorizedError = () => new HttpError(401, "unauthorized", "Sign in again.");

export class FakeAccounts {
  readonly users = new Map<string, FakeUser>();
  private readonly signInsByRefreshToken = new Map<string, SignIn>();
  private readonly uidsByAccessToken = new Map<string, string>();

  constructor(private readonly createId: () => string) {}

  addUser(fields: Pick<FakeUser, "displayName"> & Partial<FakeUser>) {
    const uid = this.createId();
    const user: FakeUser = {
      uid,
      email: `${uid}@example.com`,
      password: `password-${uid}`,
      totpEnrolled: false,
      hasPassword: true,
      providers: [],
      ...fields,
    };
    this.users.set(user.uid, user);
    return user;
  }

  private issueTokens(signIn: SignIn): TokenPair {
    const tokens = { accessToken: this.createId(), refreshToken: this.createId() };
    signIn.refreshToken = tokens.refreshToken;
    this.signInsByRefreshToken.set(tokens.refreshToken, signIn);
    this.uidsByAccessToken.set(tokens.accessToken, signIn.uid);
    return tokens;
  }

  createSignIn(uid: string) {
    return this.issueTokens({ uid, refreshToken: "", previousRefreshToken: null, isEnded: false });
  }

  logIn(email: string, password: string) {
    const user = [...this.users.values()].find(
      (candidate) => candidate.email === email.trim().toLowerCase(),
    );
    if (user?.password !== password) {
      throw new HttpError(401, "invalid_credentials", "The email or password is wrong.");
    }
    return user.totpEnrolled ? { totpChallenge: user.uid } : this.createSignIn(user.uid);
  }

  refresh(refreshToken: string) {
    const signIn = this.signInsByRefreshToken.get(refreshToken);
    if (!signIn || signIn.isEnded) throw createUnauthorizedError();
    if (![signIn.refreshToken, signIn.previousRefreshToken].includes(refreshToken)) {
      signIn.isEnded = true;
      throw createUnauthorizedError();
    }
    signIn.previousRefreshToken = refreshToken;
    return this.issueTokens(signIn);
  }

  logOut(refreshToken: string) {
    const signIn = this.signInsByRefreshToken.get(refreshToken);
    if (signIn) signIn.isEnded = true;
  }

  authenticate(request: Request) {
    const accessToken = request.headers.get("Authorization")?.replace("Bearer ", "") ?? "";
    const user = this.users.get(this.uidsByAccessToken.get(accessToken) ?? "");
    if (!user) throw createUnauthorizedError();
    return user;
  }

  expireAccessTokens() {
    this.uidsByAccessToken.clear();
  }

  endSignIns(uid: string) {
    this.expireAccessTokens();
    for (const signIn of this.signInsByRefreshToken.values()) signIn.isEnded ||= signIn.uid === uid;
  }
}
