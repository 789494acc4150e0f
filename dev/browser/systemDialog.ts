const DIALOG_STYLE = `
  color-scheme: light dark; width: min(320px, 80vw); padding: 20px; border: 0; border-radius: 16px;
  font: 15px/1.4 system-ui, sans-serif; white-space: pre-wrap; overflow-wrap: anywhere;`;
const BUTTON_STYLE = "min-height: 44px; border: 0; border-radius: 10px; font: inherit;";

export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tagName: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  style = "",
): HTMLElementTagNameMap[Tag] {
  const element = Object.assign(document.createElement(tagName), properties);
  element.style.cssText = style;
  return element;
}

/**
 * Stands for a sheet that the operating system shows over the app. Resolves to the label of the
 * pressed button, or to "" when the dialog is dismissed.
 */
export function showSystemDialog(
  title: string,
  content: HTMLElement,
  buttonLabels: string[],
): Promise<string> {
  const form = createElement("form", { method: "dialog" }, "display: grid; gap: 12px;");
  form.append(
    createElement("strong", { textContent: title }),
    content,
    ...buttonLabels.map((label) =>
      createElement("button", { textContent: label, value: label }, BUTTON_STYLE),
    ),
  );
  const dialog = createElement("dialog", { ariaLabel: title }, DIALOG_STYLE);
  dialog.append(form);
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue);
    };
  });
}
