import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BlankState } from '@/src/components/feedback';
import { FormScrollView } from '@/src/components/layout';
import { Divider, Notice } from '@/src/components/ui';
import { corner, size, space, themedStyles } from '@/src/theme';

interface CheckoutPaneProps {
  isEmpty: boolean;
  error: string | null;
  footer: ReactNode;
  children: ReactNode;
}

/** What the checkout's sheet holds, always open beside the tiles. */
export function CheckoutPane({ isEmpty, error, footer, children }: CheckoutPaneProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="region" aria-label={t('selling.checkout')} style={styles.pane}>
      {isEmpty ? (
        <BlankState icon="cart-outline" title={t('selling.noItems')} message={t('selling.tapToAdd')} />
      ) : (
        <>
          <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
          <Divider />
          <View style={styles.footer}>
            {error ? <Notice tone="bad" message={error} /> : null}
            {footer}
          </View>
        </>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  pane: {
    width: '46%',
    maxWidth: size.column,
    marginEnd: size.margin,
    marginBottom: size.margin,
    overflow: 'hidden',
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  content: { gap: space[4], padding: size.margin },
  footer: { gap: space[2], paddingHorizontal: size.margin, paddingVertical: space[3] },
}));
