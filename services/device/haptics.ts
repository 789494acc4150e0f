/** Fire and forget: a phone without a vibration motor does nothing. */
export interface Haptics {
  playSelection(): void;
  playSuccess(): void;
}
