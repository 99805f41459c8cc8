import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { PAGE, withPageRule } from './page';

/** Gives the address of a temporary file with a random name. */
export async function printPdf(html: string): Promise<string> {
  const { width, height, margin } = PAGE;
  const { uri } = await printToFileAsync(
    Platform.OS === 'ios'
      ? { html, width, height, margins: { top: margin, right: margin, bottom: margin, left: margin } }
      : // Without `textZoom`, the seller's own text size would change the customer's invoice.
        { html: withPageRule(html), width, height, textZoom: 100 },
  );
  return uri;
}
