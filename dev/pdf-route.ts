import { type Browser, chromium } from '@playwright/test';
import express, { Router } from 'express';

import { withPageRule } from '@/src/device/page';

import { findChromium } from './chromium';

let launching: Promise<Browser> | undefined;

async function browser(): Promise<Browser> {
  try {
    // The process that mounts the route decides what a signal does, and calls `closePdfPrinter`.
    launching ??= chromium.launch({
      executablePath: findChromium(),
      handleSIGINT: false,
      handleSIGTERM: false,
    });
    return await launching;
  } catch (error) {
    launching = undefined;
    throw error;
  }
}

/** Prints as Android does, with the same engine and page rule. The HTML can run no script and fetch nothing. */
export async function htmlToPdf(html: string): Promise<Buffer> {
  const page = await (await browser()).newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.route('**', (route) => route.abort());
    await page.setContent(withPageRule(html));
    return await page.pdf({ preferCSSPageSize: true, printBackground: true });
  } finally {
    await page.close();
  }
}

/** Stops the Chromium that the first PDF started, if any. A later PDF starts another. */
export async function closePdfPrinter(): Promise<void> {
  const launched = launching;
  launching = undefined;
  await (await launched)?.close();
}

/** `POST /dev/pdf` turns a `text/html` body into a PDF, which a web page cannot do for itself. */
export const pdfRoute: Router = Router().post(
  '/dev/pdf',
  express.text({ type: 'text/html', limit: '30mb' }),
  async (request, response) => {
    if (typeof request.body === 'string') response.type('pdf').send(await htmlToPdf(request.body));
    else response.status(415).type('text').send('Send the page as text/html.');
  },
);
