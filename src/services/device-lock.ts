export interface DeviceLock {
  /** Whether the phone has a PIN, pattern, fingerprint or face set up. */
  available(): Promise<boolean>;
  /** Shows the system's prompt. True if the user proved who they are. */
  unlock(prompt: string): Promise<boolean>;
}
