import type { JSX } from "hono/jsx/jsx-runtime";

const FORMAT_OPTIONS: Intl.DateTimeFormatOptions = {
  day: "numeric",
  month: "short",
  year: "numeric",
  hour: "2-digit",
  minute: "2-digit",
  timeZoneName: "short",
};

const UTC_FORMAT = new Intl.DateTimeFormat("en-GB", { ...FORMAT_OPTIONS, timeZone: "UTC" });

/** Rewrites each `Timestamp` in the visitor's locale and time zone. */
export const LOCALIZE_TIMESTAMPS_SCRIPT = `
const format = new Intl.DateTimeFormat(undefined, ${JSON.stringify(FORMAT_OPTIONS)});
for (const element of document.querySelectorAll("time")) {
  element.textContent = format.format(new Date(element.dateTime));
}`;

export function Timestamp({ value }: { value: string }): JSX.Element {
  const date = new Date(value);
  return <time datetime={date.toISOString()}>{UTC_FORMAT.format(date)}</time>;
}
