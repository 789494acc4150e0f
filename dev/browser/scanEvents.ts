/** The window event that holds a code in front of the preview's scanner. */
export const SCAN_EVENT_NAME = "torquemark-dev-scan";

export function emitScan(code: string): void {
  window.dispatchEvent(new CustomEvent(SCAN_EVENT_NAME, { detail: code }));
}

export function onScanEmitted(listener: (code: string) => void): () => void {
  const handleEvent = (event: Event): void => listener((event as CustomEvent<string>).detail);
  window.addEventListener(SCAN_EVENT_NAME, handleEvent);
  return () => window.removeEventListener(SCAN_EVENT_NAME, handleEvent);
}
