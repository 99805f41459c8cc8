import { readFileSync, writeFileSync } from 'node:fs';

import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';

const [WIDTH, HEIGHT, DOTS_PER_BAR] = [640, 480, 4];
const [BLACK, WHITE, NO_COLOUR] = [16, 235, 128];

/** Writes a still picture of an EAN-13 as the Y4M video that Chromium's fake camera plays. */
export async function writeBarcodeVideo(code: string, path: string): Promise<void> {
  const wasm = readFileSync(require.resolve('zxing-wasm/writer/zxing_writer.wasm'));
  prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasm).buffer } });
  const { symbol } = await writeBarcode(code, { format: 'EAN13' });

  const light = Buffer.alloc(WIDTH * HEIGHT, WHITE);
  const margin = (WIDTH - symbol.width * DOTS_PER_BAR) / 2;
  for (let y = HEIGHT / 3; y < (2 * HEIGHT) / 3; y++) {
    for (let bar = 0; bar < symbol.width; bar++) {
      const start = y * WIDTH + margin + bar * DOTS_PER_BAR;
      if (symbol.data[bar] === 0) light.fill(BLACK, start, start + DOTS_PER_BAR);
    }
  }
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`);
  writeFileSync(path, Buffer.concat([header, light, Buffer.alloc(light.length / 2, NO_COLOUR)]));
}
