export interface PhoneRegion {
  /** BCP 47 tags, the user's favourite first. */
  languageTags: string[];
  /** ISO 3166 two-letter code. */
  country: string | null;
  /** ISO 4217 code. */
  currency: string | null;
  /** IANA name. */
  timeZone: string;
}

export type Direction = 'ltr' | 'rtl';

export interface Phone {
  /** What the list of signed-in phones calls this one. */
  name: string;
  region(): PhoneRegion;
  haptic(kind: 'tick' | 'success'): void;
  copy(text: string): Promise<void>;
  /** The system's settings page for this app, where a denied permission can be allowed. */
  openSettings(): Promise<void>;
  /** A phone restarts the app when the direction changes, so store the chosen language first. */
  applyLayout(language: string, direction: Direction): Promise<void>;
}
