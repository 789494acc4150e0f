import { DEV_SETTINGS_KEY, useDevSettings } from "../simulation/devSettings";

/** Keeps the dev settings in localStorage, which is also how end-to-end tests change them. */
export function persistDevSettings(): void {
  const loadSettings = (): void =>
    useDevSettings.setState(JSON.parse(localStorage.getItem(DEV_SETTINGS_KEY) ?? "{}"));
  loadSettings();
  window.addEventListener("storage", loadSettings);
  useDevSettings.subscribe((settings) =>
    localStorage.setItem(DEV_SETTINGS_KEY, JSON.stringify(settings)),
  );
}
