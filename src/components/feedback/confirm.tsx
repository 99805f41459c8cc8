import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { corner, size, space, themedStyles } from '@/src/theme';

import { SCROLLING } from '../layout';
import { AppText, Button, ButtonRow } from '../ui';
import { Overlay, useOverlays } from './overlay';
import { DIALOG_ID, type Question } from './overlays';

/** Asks a question, and answers true if the user goes ahead. */
export function useConfirm(): (question: Question) => Promise<boolean> {
  return useOverlays((overlays) => overlays.ask);
}

export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('common.unsaved.title'),
      message: t('common.unsaved.message'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.unsaved.keep'),
      danger: true,
    });
}

export function ConfirmDialog(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const question = useOverlays((overlays) => overlays.question);
  const answer = useOverlays((overlays) => overlays.answer);

  if (!question) return null;
  return (
    <Overlay id={DIALOG_ID} label={question.title} onDismiss={() => answer(false)}>
      <View style={styles.centre}>
        <View style={styles.dialog}>
          <ScrollView {...SCROLLING} style={styles.hug} contentContainerStyle={styles.words}>
            <AppText role="heading" variant="heading">
              {question.title}
            </AppText>
            {question.message ? <AppText tone="soft">{question.message}</AppText> : null}
          </ScrollView>
          <ButtonRow>
            <Button
              variant="secondary"
              label={question.cancelLabel ?? t('common.cancel')}
              onPress={() => answer(false)}
            />
            <Button
              variant={question.danger ? 'danger' : 'primary'}
              label={question.confirmLabel}
              onPress={() => answer(true)}
            />
          </ButtonRow>
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: size.margin,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '85%',
    gap: space[5],
    padding: space[5],
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  hug: { flexGrow: 0 },
  words: { gap: space[2] },
}));
