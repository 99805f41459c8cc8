/**
 * The part of AsyncStorage that the app uses. Only a write of one key is atomic: on iOS, `multiSet` can
 * stop part-way.
 */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** For short secrets only. Keys hold letters, digits and `._-`. */
export interface SecretStorage {
  read(key: string): Promise<string | null>;
  write(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** Files that the app keeps for itself, such as the logo. Names hold letters, digits and `._-`. */
export interface FileStorage {
  read(name: string): Promise<Uint8Array | null>;
  write(name: string, bytes: Uint8Array): Promise<void>;
  /** An address that an `Image` can show, or null if there is no such file. */
  uriOf(name: string): Promise<string | null>;
  removeStartingWith(prefix: string): Promise<void>;
}
