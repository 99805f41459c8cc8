import { isIdentityRedirect } from '@/src/services/identity';

/** Android hands the sign-in redirect to the router too, which has no screen for it. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!isIdentityRedirect(path)) return path;
  return initial ? '/' : null;
}
