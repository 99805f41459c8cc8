import type { SignInWindow } from '@/src/device/identity';

import { chooseInDialog } from './dom';

const LANDING_PATH = '/oauth';
const CHANNEL = 'dev.sign-in';

/**
 * Any page on the way with a Cross-Origin-Opener-Policy cuts the popup off from its opener, which then
 * cannot tell whether it is open. So the answer comes by broadcast, and cancelling is a button on the opener.
 */
export function createSignInPopup(): SignInWindow {
  return {
    redirectUri: location.origin + LANDING_PATH,
    async open(request, authorizationEndpoint) {
      const url = await request.makeAuthUrlAsync({ authorizationEndpoint });
      const popup = window.open(url, '_blank', 'popup,width=420,height=640');
      if (!popup) throw new Error('The browser blocked the sign-in window');

      const landed = new AbortController();
      const channel = new BroadcastChannel(CHANNEL);
      channel.onmessage = ({ data }: MessageEvent<string>) => landed.abort(data);
      await chooseInDialog('Finish signing in in the other window', [], landed.signal);
      channel.close();
      return landed.signal.aborted ? request.parseReturnUrl(landed.signal.reason) : { type: 'cancel' };
    },
  };
}

export function isSignInLanding(): boolean {
  return location.pathname === LANDING_PATH;
}

export function finishSignIn(): void {
  new BroadcastChannel(CHANNEL).postMessage(location.href);
  document.body.append('You can close this window.');
  window.close();
}
