import { expect, jest, test } from '@jest/globals';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import * as SMS from 'expo-sms';
import { Linking, Platform, Share, type View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import { cachedFile, expectRefusal, manipulator } from '@/test/native/library-mocks';

import { createSharing } from './sharing';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-sms');
jest.mock('expo-image-manipulator', () => require('@/test/native/library-mocks').manipulator);
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

jest
  .mocked(printToFileAsync)
  .mockImplementation(async () => ({ uri: cachedFile('1f3a.pdf', '%PDF').uri, numberOfPages: 1 }));
jest.mocked(captureRef).mockImplementation(async () => {
  const { uri } = cachedFile('snapshot.png', 'PNG');
  return Platform.OS === 'ios' ? uri.replace('file://', '') : uri;
});

const sharing = createSharing();
const view = {} as View;

async function lastShared() {
  const [uri, options] = jest.mocked(shareAsync).mock.lastCall!;
  const file = new File(uri);
  return { name: decodeURIComponent(file.name), content: await file.text(), mimeType: options?.mimeType };
}

test('a PDF is A4, has its margins once, and is shared under its own name', async () => {
  await sharing.sharePdf('INV-0001 Ada/Sons', '<p>Hi</p>');

  expect(printToFileAsync).toHaveBeenCalledWith({
    width: 595,
    height: 842,
    ...(Platform.OS === 'ios'
      ? { html: '<p>Hi</p>', margins: { top: 36, right: 36, bottom: 36, left: 36 } }
      : { html: expect.stringMatching(/^<p>Hi<\/p>.*@page.*margin: 36pt/), textZoom: 100 }),
  });
  expect(await lastShared()).toEqual({
    name: 'INV-0001 Ada Sons.pdf',
    content: '%PDF',
    mimeType: 'application/pdf',
  });
});

test('a view is shared as a PNG, drawn in the way that works for tall views', async () => {
  await sharing.shareView('RCT-0002', view);

  expect(captureRef).toHaveBeenCalledWith(view, {
    format: 'png',
    result: 'tmpfile',
    useRenderInContext: true,
  });
  expect(await lastShared()).toEqual({ name: 'RCT-0002.png', content: 'PNG', mimeType: 'image/png' });
});

test('a second export under one name replaces the first', async () => {
  await sharing.shareCsv('Customers', 'name\nAda\nBisi');
  await sharing.shareCsv('Customers', 'name\nسكر');

  expect(await lastShared()).toEqual({ name: 'Customers.csv', content: 'name\nسكر', mimeType: 'text/csv' });
});

test('a double tap opens one sheet, and a failure does not block the next', async () => {
  await Promise.all([sharing.sharePdf('A', ''), sharing.sharePdf('A', '')]);
  expect(shareAsync).toHaveBeenCalledTimes(1);

  jest.mocked(printToFileAsync).mockRejectedValueOnce(new Error('No space left'));
  await expectRefusal(sharing.sharePdf('A', ''), 'share_failed');

  await sharing.sharePdf('A', '');
  expect(shareAsync).toHaveBeenCalledTimes(2);
});

test('text goes to the share sheet, or to WhatsApp with or without a number', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await sharing.shareText('Hello');
  await sharing.openWhatsApp('2348035550141', 'A & B\n₦5');
  await sharing.openWhatsApp(null, 'Hi');

  expect(share).toHaveBeenCalledWith({ message: 'Hello' });
  expect(jest.mocked(Linking.openURL).mock.calls).toEqual([
    ['https://wa.me/2348035550141?text=A%20%26%20B%0A%E2%82%A65'],
    ['https://wa.me/?text=Hi'],
  ]);
});

test('a link that no app opens is refused', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No activity found'));

  await expectRefusal(sharing.openLink('tel:0803'), 'share_failed');
});

test('an SMS opens only on a phone that can send one', async () => {
  jest.mocked(SMS.isAvailableAsync).mockResolvedValueOnce(false).mockResolvedValue(true);

  await expectRefusal(sharing.openSms('0803', 'Lost'), 'sms_unavailable');
  await sharing.openSms('0803', 'Hi');
  await sharing.openSms(null, 'Hi');

  expect(jest.mocked(SMS.sendSMSAsync).mock.calls).toEqual([
    [['0803'], 'Hi'],
    [[], 'Hi'],
  ]);
});

test("a capture is resampled to the printer's width, and its file released", async () => {
  expect(await sharing.captureView(view, 384)).toHaveLength(384 * 512);

  expect(manipulator.saved).toEqual([{ uri: 'file:///mock/cache/snapshot.png', width: 384, format: 'png' }]);
  expect(releaseCapture).toHaveBeenCalledWith(await jest.mocked(captureRef).mock.results[0]?.value);
});

test('a bundled font becomes a data URI', async () => {
  const downloadAsync = async () => ({ localUri: cachedFile('font.ttf', 'abc').uri });
  const fromModule = jest.spyOn(Asset, 'fromModule').mockReturnValue({ downloadAsync } as never);

  expect(await sharing.fontDataUri(7)).toBe('data:font/ttf;base64,YWJj');
  expect(fromModule).toHaveBeenCalledWith(7);
});
