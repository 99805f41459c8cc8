/** Tokens and books travel to this address, and release builds on both systems refuse plain http. */
export function checkedServerUrl(setting: string | undefined, build: 'release' | 'development'): string {
  const url = setting?.trim().replace(/\/+$/, '') ?? '';
  if (!/^https?:\/\/[^\s/?#]+[^\s?#]*$/.test(url)) {
    throw new Error('Set EXPO_PUBLIC_SERVER_URL to the address of the Tillslate server');
  }
  if (build === 'release' && !url.startsWith('https://')) {
    throw new Error('EXPO_PUBLIC_SERVER_URL must start with https:// in a release build');
  }
  return url;
}
