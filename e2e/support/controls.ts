import type { Page } from "@playwright/test";

export const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true }).click();

export const getInput = (page: Page, name: string) =>
  page.getByRole("textbox", { name, exact: true });
