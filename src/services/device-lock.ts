export interface DeviceLock {
  /** Whether the phone has a PIN, pattern, fingerprint or face set up. */
  available(): Promise<boolean>;
  /** Shows the system's prompt. True if the user proved who they are. */
  unlock(prompt: string): Promise<boolean>;
  /** Blanks the app's thumbnail in Android's recent apps, which also blocks screenshots. */
  setPreviewHidden(isHidden: boolean): Promise<void>;
}
