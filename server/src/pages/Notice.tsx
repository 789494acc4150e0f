import type { Child } from "hono/jsx";
import type { JSX } from "hono/jsx/jsx-runtime";

const ICON_PATHS = {
  envelope:
    "M5 5h14a2 2 0 0 1 2 2v10a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2zM3.5 7.5 12 13l8.5-5.5",
  lock: "M7 10h10a2 2 0 0 1 2 2v7a2 2 0 0 1-2 2H7a2 2 0 0 1-2-2v-7a2 2 0 0 1 2-2zM8 10V7a4 4 0 0 1 8 0v3M12 14.5v2",
  alert: "M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18zM12 7.5V13M12 16.4v.1",
};

export type NoticeIcon = keyof typeof ICON_PATHS;

interface NoticeProps {
  icon: NoticeIcon;
  heading: string;
  message: string;
  /** Actions, shown under the message. */
  children?: Child;
}

/** A centered card that holds a page's one message. */
export function Notice({ icon, heading, message, children }: NoticeProps): JSX.Element {
  return (
    <section class="card notice">
      <div class="icon-holder">
        <svg width="30" height="30" viewBox="0 0 24 24" aria-hidden="true">
          <path
            d={ICON_PATHS[icon]}
            fill="none"
            stroke="currentColor"
            stroke-width="1.7"
            stroke-linecap="round"
            stroke-linejoin="round"
          />
        </svg>
      </div>
      <h1>{heading}</h1>
      <p class="muted">{message}</p>
      {children}
    </section>
  );
}
