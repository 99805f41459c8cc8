import { Router } from 'express';

/** Serves the barcode decoder that expo-camera would otherwise fetch from a CDN in a browser. */
export const decoderRoute: Router = Router().get('/dev/barcode-decoder.wasm', (_request, response) => {
  response.sendFile(require.resolve('zxing-wasm/reader/zxing_reader.wasm'), { dotfiles: 'allow' });
});
