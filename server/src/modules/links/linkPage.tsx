import type { JSX } from "hono/jsx/jsx-runtime";

import {
  formatAppLink,
  formatInvitationCode,
  parseInvitationCode,
  parsePasswordResetCode,
  type AccountLinkKind,
} from "@domain/accountLinks";

import { Notice, type NoticeIcon } from "../../pages/Notice";
import type { Page } from "../../pages/renderPage";

interface LinkText {
  icon: NoticeIcon;
  heading: string;
  message: string;
  codeInstructions: string;
}

const LINK_TEXTS: Record<AccountLinkKind, LinkText> = {
  invitation: {
    icon: "envelope",
    heading: "Join your team",
    message: "Open Torquemark on your phone to see your invitation and accept it.",
    codeInstructions:
      "Install Torquemark on your phone, tap “I have an invitation” and paste this code.",
  },
  "reset-password": {
    icon: "lock",
    heading: "Reset your password",
    message: "Open Torquemark on your phone to choose a new password.",
    codeInstructions: "In Torquemark, tap “Forgot password?” and paste this code.",
  },
};

// The clipboard API exists only on secure origins, so the button is hidden until it is found.
const COPY_SCRIPT = `
const button = document.getElementById("copy");
button.hidden = !navigator.clipboard;
button.addEventListener("click", async () => {
  await navigator.clipboard.writeText(document.getElementById("code").textContent);
  button.textContent = "Copied";
});
`;

const INCOMPLETE_LINK_PAGE: Page = {
  title: "This link is incomplete",
  status: 404,
  content: (
    <Notice
      icon="alert"
      heading="This link is incomplete"
      message="Part of it may have been cut off. Open it again from the email, or paste the email's code into Torquemark."
    />
  ),
};

/** The page checks only the format of `codeParameter`, so opening it reveals and uses up nothing. */
export function buildLinkPage(kind: AccountLinkKind, codeParameter: string): Page {
  const code = parseCode(kind, codeParameter);
  if (code === null) return INCOMPLETE_LINK_PAGE;
  return {
    title: LINK_TEXTS[kind].heading,
    content: <LinkContent kind={kind} code={code} />,
    script: COPY_SCRIPT,
  };
}

function parseCode(kind: AccountLinkKind, codeParameter: string): string | null {
  if (kind === "reset-password") return parsePasswordResetCode(codeParameter);
  const invitationCode = parseInvitationCode(codeParameter);
  return invitationCode && formatInvitationCode(invitationCode);
}

function LinkContent({ kind, code }: { kind: AccountLinkKind; code: string }): JSX.Element {
  const { icon, heading, message, codeInstructions } = LINK_TEXTS[kind];
  return (
    <>
      <Notice icon={icon} heading={heading} message={message}>
        <a class="button" href={formatAppLink(kind, code)}>
          Open Torquemark
        </a>
      </Notice>
      <section class="card">
        <h2>If the app doesn’t open</h2>
        <p class="muted small">{codeInstructions}</p>
        <code id="code" class="code">
          {code}
        </code>
        <button id="copy" class="button secondary" type="button" aria-live="polite" hidden>
          Copy code
        </button>
      </section>
    </>
  );
}
