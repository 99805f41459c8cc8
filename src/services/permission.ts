/** `unasked` also covers a refusal after which the system will ask again. */
export type PermissionState = 'granted' | 'denied' | 'unasked';

export interface Permission {
  /** Never shows a prompt. */
  state(): Promise<PermissionState>;
  /** Shows the system's prompt if there is still one to show. True if allowed. */
  request(): Promise<boolean>;
}
