import { fromByteArray } from 'base64-js';
import { Asset } from 'expo-asset';
import { toBlob } from 'html-to-image';
import type { View } from 'react-native';

import { fileNameOf } from '@/src/device/file-rules';
import { refusing } from '@/src/device/refusing';
import type { Sharing } from '@/src/services/sharing';

import { createMessagesStandIn } from '../messages';
import { type Outside, record } from '../outside';
import { element } from './dom';

const SHARED_PIXELS_PER_POINT = 2;

async function fetchBlob(url: string, init?: RequestInit): Promise<Blob> {
  const response = await fetch(url, init);
  if (!response.ok) throw new Error(`${url} answered ${response.status}`);
  return response.blob();
}

const bytesOf = async (blob: Blob): Promise<Uint8Array> => new Uint8Array(await blob.arrayBuffer());

async function drawView(view: View, width?: number): Promise<Blob> {
  // In a browser, a view's ref is its element.
  const node = view as unknown as HTMLElement;
  const canvasWidth = width ?? node.offsetWidth * SHARED_PIXELS_PER_POINT;
  const blob = await toBlob(node, {
    canvasWidth,
    canvasHeight: Math.round((node.offsetHeight * canvasWidth) / node.offsetWidth),
    pixelRatio: 1,
    skipAutoScale: width !== undefined,
    // A phone captures the view alone, wherever it is placed.
    style: {
      position: 'relative',
      inset: '0',
      insetInline: '0',
      insetBlock: '0',
      margin: '0',
      transform: 'none',
    },
  });
  if (!blob) throw new Error('The view has no size, or is too large to draw');
  return blob;
}

export function createBrowserSharing(outside: Outside, serverUrl: string): Sharing {
  let busy = false;

  async function download(
    kind: 'pdf' | 'png' | 'csv',
    title: string,
    text: string,
    make: () => Promise<Blob>,
  ): Promise<void> {
    if (busy) return;
    busy = true;
    const blob = await refusing('share_failed', make).finally(() => (busy = false));
    const fileName = fileNameOf(title, kind);
    element('a', { href: URL.createObjectURL(blob), download: fileName }).click();
    await record(outside, { kind, fileName, text });
  }

  return {
    ...createMessagesStandIn(outside),
    sharePdf: (title, html) =>
      download('pdf', title, html, () =>
        fetchBlob(`${serverUrl}/dev/pdf`, {
          method: 'POST',
          headers: { 'Content-Type': 'text/html' },
          body: html,
        }),
      ),
    shareView: (title, view) => download('png', title, '', () => drawView(view)),
    shareCsv: (title, text) =>
      download('csv', title, text, async () => new Blob([text], { type: 'text/csv' })),
    captureView: (view, width) => refusing('share_failed', () => drawView(view, width).then(bytesOf)),
    fontDataUri: (font) =>
      refusing('share_failed', async () => {
        const bytes = await fetchBlob(Asset.fromModule(font).uri).then(bytesOf);
        return `data:font/ttf;base64,${fromByteArray(bytes)}`;
      }),
  };
}
