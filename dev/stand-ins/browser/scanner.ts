import { scanner } from '@/src/device/scanner';
import type { Scanner } from '@/src/services/scanner';

import { isDenied } from './dev-window';

/** The app's own scanner on the computer's camera, with the decoder that `decoderRoute` serves. */
export function createBrowserScanner(serverUrl: string): Scanner {
  // Every way to the camera leads through its permission, so the decoder is pointed home there.
  async function withLocalDecoder<T>(ask: () => Promise<T>): Promise<T> {
    const { prepareZXingModule } = await import('barcode-detector');
    prepareZXingModule({ overrides });
    return ask();
  }
  const overrides = { locateFile: () => `${serverUrl}/dev/barcode-decoder.wasm` };

  return {
    permission: {
      state: async () => (isDenied('camera') ? 'denied' : withLocalDecoder(scanner.permission.state)),
      request: async () => !isDenied('camera') && withLocalDecoder(scanner.permission.request),
    },
    View: scanner.View,
  };
}
