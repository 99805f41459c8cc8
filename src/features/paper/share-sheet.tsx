import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { problemOf, refuse } from '@/core/errors';
import { Sheet } from '@/src/components/feedback';
import { Row } from '@/src/components/layout';
import { AppText, MaxFontScaleContext, Shortcut } from '@/src/components/ui';
import { usePrint } from '@/src/features/printer/use-print';
import { problemText, useFormat } from '@/src/i18n';

import { isLong, joinDetails, type Paper } from './paper';
import { useSendPaper } from './use-send-paper';
import { PaperView } from './view/paper-view';
import { useDesignFonts } from './view/use-design-fonts';

interface ShareSheetProps {
  paper: Paper;
  /** May be left out by a caller that mounts the sheet only while it is open. */
  visible?: boolean;
  /** False where the screen has its own Print button. */
  showPrint?: boolean;
  /** Also called once the paper has been handed to another app. */
  onClose: () => void;
}

/** Offers any paper as a PDF, a picture, a WhatsApp message, an SMS or a printed slip. */
export function ShareSheet({ visible = true, ...sheet }: ShareSheetProps): ReactElement | null {
  return visible ? <OpenShareSheet {...sheet} /> : null;
}

function OpenShareSheet({ paper, showPrint = true, onClose }: ShareSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const send = useSendPaper();
  const { printButton, printFeedback } = usePrint(paper, { onLeave: onClose });
  const isDrawn = useDesignFonts(paper.design);
  const picture = useRef<View>(null);
  const [failure, setFailure] = useState<string | null>(null);

  async function handOver(way: (paper: Paper) => Promise<void>): Promise<void> {
    setFailure(null);
    await way(paper).then(onClose, (error: unknown) => setFailure(problemText(problemOf(error))));
  }

  async function asPicture(): Promise<void> {
    await send.picture(paper, picture.current ?? refuse('share_failed'));
  }

  return (
    <Sheet
      title={t('common.share')}
      subtitle={joinDetails([paper.number ?? paper.title, paper.party?.name])}
      error={failure}
      onClose={onClose}
    >
      <View>
        <Row gap={1}>
          <Shortcut icon="file-pdf-box" label={t('paper.share.pdf')} onPress={() => handOver(send.pdf)} />
          <Shortcut
            icon="image-outline"
            label={t('paper.share.image')}
            disabled={isLong(paper) || !isDrawn}
            onPress={() => handOver(asPicture)}
          />
          <Shortcut
            icon="whatsapp"
            tone="good"
            label={t('paper.share.whatsApp')}
            onPress={() => handOver(send.whatsApp)}
          />
          <Shortcut
            icon="message-text-outline"
            label={t('paper.share.sms')}
            onPress={() => handOver(send.sms)}
          />
        </Row>
        {!isLong(paper) && (
          <View aria-hidden style={styles.unseen}>
            <View ref={picture} collapsable={false} style={styles.picture}>
              <MaxFontScaleContext value={1}>
                <PaperView paper={paper} />
              </MaxFontScaleContext>
            </View>
          </View>
        )}
      </View>
      {isLong(paper) && (
        <AppText variant="small" tone="soft" align="center">
          {t('paper.share.tooLong')}
        </AppText>
      )}
      {paper.sendTo ? (
        <AppText variant="small" tone="soft" align="center">
          {t('paper.share.goesTo', { phone: format.leftToRight(paper.sendTo) })}
        </AppText>
      ) : null}
      {printFeedback}
      {showPrint && printButton}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  unseen: { height: 0, overflow: 'hidden' },
  // The picture is as wide from a small phone as from a tablet.
  picture: { position: 'absolute', width: 400 },
});
