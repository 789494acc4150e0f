export const APP_LINK_SCHEME = "torquemark";

/** The server's pages under this path also open the app directly, as universal links. */
export const WEB_LINK_PATH = "/link";

export type AccountLinkKind = "invitation" | "reset-password";

export interface InvitationCode {
  id: string;
  secret: string;
}

// A secret is 32 random bytes in base64url.
const SECRET = "[A-Za-z0-9_-]{43}";
const UUID = "[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}";
const INVITATION_CODE_PATTERN = new RegExp(`(${UUID})\\.(${SECRET})`);
const PASSWORD_RESET_CODE_PATTERN = new RegExp(`^(${SECRET})$|[?&]code=(${SECRET})`);

export function formatInvitationCode({ id, secret }: InvitationCode): string {
  return `${id}.${secret}`;
}

export function formatAppLink(kind: AccountLinkKind, code: string): string {
  return `${APP_LINK_SCHEME}://${kind}?code=${code}`;
}

/** `publicUrl` has no trailing slash. */
export function formatWebLink(publicUrl: string, kind: AccountLinkKind, code: string): string {
  return `${publicUrl}${WEB_LINK_PATH}/${kind}?code=${code}`;
}

/** `text` is a code or a whole link. Returns null when it holds no invitation code. */
export function parseInvitationCode(text: string): InvitationCode | null {
  const [, id, secret] = INVITATION_CODE_PATTERN.exec(removeWhitespace(text)) ?? [];
  return id && secret ? { id, secret } : null;
}

/** `text` is a code or a whole link. Returns null when it holds no password reset code. */
export function parsePasswordResetCode(text: string): string | null {
  const [, bareCode, linkCode] = PASSWORD_RESET_CODE_PATTERN.exec(removeWhitespace(text)) ?? [];
  return bareCode ?? linkCode ?? null;
}

/** Mail clients wrap long lines, so pasted text can have whitespace anywhere. */
function removeWhitespace(text: string): string {
  return text.replace(/\s/g, "");
}
