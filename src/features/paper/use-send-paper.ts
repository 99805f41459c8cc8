import type { View } from 'react-native';

import { whatsAppDigits } from '@/core/format/phone';
import { useBooks } from '@/src/providers';
import { useServices } from '@/src/services';

import { FONT_FILES, FONT_NAMES } from './font-files';
import type { Paper } from './paper';
import { paperText } from './paper-text';
import { paperHtml, type PaperAssets } from './pdf/paper-html';

interface PaperSender extends Record<'pdf' | 'whatsApp' | 'sms', (paper: Paper) => Promise<void>> {
  /** `view` holds the paper, drawn. */
  picture: (paper: Paper, view: View) => Promise<void>;
}

/** The ways in which a paper leaves the phone. Each may throw a `Refusal`. */
export function useSendPaper(): PaperSender {
  const { sharing } = useServices();
  const { pictures } = useBooks();

  const fontsOf: PaperAssets['fontsOf'] = (typeface) =>
    Promise.all(
      Object.entries(FONT_NAMES[typeface]).map(async ([weight, name]) => ({
        weight,
        uri: await sharing.fontDataUri(FONT_FILES[name] as number),
      })),
    );

  return {
    async pdf(paper) {
      const logo = paper.shop.logoUrl ? await pictures.bytesOf(paper.shop.logoUrl) : null;
      await sharing.sharePdf(paper.fileName, await paperHtml(paper, { logo, fontsOf }));
    },
    picture: (paper, view) => sharing.shareView(paper.fileName, view),
    whatsApp: (paper) =>
      sharing.openWhatsApp(whatsAppDigits(paper.sendTo ?? '', null), paperText(paper, 'full')),
    sms: (paper) => sharing.openSms(paper.sendTo, paperText(paper, 'brief')),
  };
}
