import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import * as SMS from 'expo-sms';
import { Linking, Share, type View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import { refuse } from '@/core/errors';
import type { Sharing } from '@/src/services/sharing';

import { printPdf } from './pdf';
import { refusing } from './refusing';
import { encodeAtWidth } from './resize';
import { shareFile } from './share-sheet';

/** iOS's default way of drawing gives a blank picture of a view that is very tall or off the screen. */
function snapshot(view: View): Promise<string> {
  return captureRef(view, { format: 'png', result: 'tmpfile', useRenderInContext: true });
}

/** A snapshot's address is a bare path on iOS. */
const asUri = (path: string): string => (path.startsWith('/') ? `file://${path}` : path);

const openLink = (url: string): Promise<void> => refusing('share_failed', () => Linking.openURL(url));

export function createSharing(): Sharing {
  let sheetOpen = false;

  async function inSheet(work: () => Promise<unknown>): Promise<void> {
    if (sheetOpen) return;
    sheetOpen = true;
    try {
      await refusing('share_failed', work);
    } finally {
      sheetOpen = false;
    }
  }

  return {
    sharePdf: (title, html) =>
      inSheet(async () => shareFile(title, 'pdf', { temporaryUri: await printPdf(html) })),
    shareView: (title, view) =>
      inSheet(async () => shareFile(title, 'png', { temporaryUri: asUri(await snapshot(view)) })),
    shareCsv: (title, text) => inSheet(() => shareFile(title, 'csv', { text })),
    shareText: (text) => inSheet(() => Share.share({ message: text })),
    openWhatsApp: (digits, text) =>
      openLink(`https://wa.me/${digits ?? ''}?text=${encodeURIComponent(text)}`),
    openSms: (phone, text) =>
      inSheet(async () => {
        if (!(await SMS.isAvailableAsync())) refuse('sms_unavailable');
        await SMS.sendSMSAsync(phone ? [phone] : [], text);
      }),
    openLink,
    captureView: (view, width) =>
      refusing('share_failed', async () => {
        const path = await snapshot(view);
        return encodeAtWidth(asUri(path), width, 'image/png').finally(() => releaseCapture(path));
      }),
    fontDataUri: (font) =>
      refusing('share_failed', async () => {
        const { localUri, uri } = await Asset.fromModule(font).downloadAsync();
        return `data:font/ttf;base64,${await new File(localUri ?? uri).base64()}`;
      }),
  };
}
