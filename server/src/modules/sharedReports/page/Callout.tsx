import type { Child } from "hono/jsx";
import type { JSX } from "hono/jsx/jsx-runtime";

const ICON_PATHS = {
  success: "M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18zM8 12.5l2.8 2.8L16 9.5",
  danger: "M12 3.8 2.8 19.8h18.4zM12 10v4.5M12 17.2v.1",
};

interface CalloutProps {
  tone: keyof typeof ICON_PATHS;
  heading: string;
  children?: Child;
}

export function Callout({ tone, heading, children }: CalloutProps): JSX.Element {
  return (
    <div class={`callout ${tone}`}>
      <svg width="28" height="28" viewBox="0 0 24 24" aria-hidden="true">
        <path d={ICON_PATHS[tone]} />
      </svg>
      <div>
        <strong>{heading}</strong>
        {children}
      </div>
    </div>
  );
}
