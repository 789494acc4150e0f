import escapeHtml from "escape-html";

/** Markup that is safe to insert into a document. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = Html | string | number | false | null | undefined | readonly HtmlValue[];

function toMarkup(value: HtmlValue): string {
  if (value === false || value === null || value === undefined) return "";
  if (typeof value !== "object") return escapeHtml(String(value));
  return "markup" in value ? value.markup : value.map(toMarkup).join("");
}

/** A template tag that escapes every interpolated string. Only other `Html` passes unchanged. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: literals.map((literal, index) => literal + toMarkup(values[index])).join("") };
}

/** Returns a quoted CSS string that cannot end its declaration or the `<style>` element. */
export function toCssString(text: string): string {
  const escapeCharacter = (character: string): string =>
    `\\${character.codePointAt(0)?.toString(16)} `;
  return `"${text.replace(/[^\w ]/gu, escapeCharacter)}"`;
}
