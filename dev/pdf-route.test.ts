import express from 'express';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import request from 'supertest';
import { extractText, getDocumentProxy } from 'unpdf';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { findChromium } from './chromium';
import { closePdfPrinter, pdfRoute } from './pdf-route';

let pictureRequests = 0;
const server = express()
  .use(pdfRoute)
  .get('/picture', (_request, response) => void response.json(++pictureRequests))
  .listen(0, '127.0.0.1');
const listening = once(server, 'listening');

beforeAll(async () => void (await listening));
afterAll(async () => {
  server.close();
  await closePdfPrinter();
});

test('HTML becomes an A4 PDF without running a script or fetching anything', async () => {
  const picture = `http://127.0.0.1:${(server.address() as AddressInfo).port}/picture`;
  const html = `<p>Invoice</p><img src="${picture}"><script>document.write('ran')</script>`;

  const { body } = await request(server)
    .post('/dev/pdf')
    .type('html')
    .send(html)
    .responseType('blob')
    .expect(200);

  const pdf = await getDocumentProxy(new Uint8Array(body));
  expect((await pdf.getPage(1)).view.map(Math.round)).toEqual([0, 0, 595, 842]);
  expect((await extractText(pdf)).text).toEqual(['Invoice']);
  expect(pictureRequests).toBe(0);
});

test('anything but HTML is refused', async () => {
  await request(server).post('/dev/pdf').send({ html: '<p>' }).expect(415);
});

test('a missing Chromium names the setting', () => {
  expect(() => findChromium({ PATH: '' })).toThrow('set CHROMIUM_PATH');
  expect(() => findChromium({ CHROMIUM_PATH: '/no/such/chromium' })).toThrow('no such file');
});
