export interface Coordinates {
  lat: number;
  lng: number;
}

/** No method rejects: a denied permission, a timeout and a disabled receiver all give null. */
export interface LocationProvider {
  /** Shows the system prompt if the user has never answered it. */
  requestPermission(): Promise<void>;
  /** Returns at once, with a position from the last few minutes. */
  getRecentPosition(): Promise<Coordinates | null>;
  /** Waits for a new fix, up to a timeout. */
  getCurrentPosition(): Promise<Coordinates | null>;
}
