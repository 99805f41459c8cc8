import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Problem } from '@/core/errors';
import type { Write } from '@/core/writes';
import { BlankState } from '@/src/components/feedback';
import { Page } from '@/src/components/layout';
import { Notice } from '@/src/components/ui';
import { useFormat, useProblemText } from '@/src/i18n';
import { useBooks, useBusiness, useDraft } from '@/src/providers';

import { reopenedCart } from './cart/reopen';
import { SaleForm } from './sale-form';
import type { TileOrder } from './tiles/tile-order';

interface CorrectionProps {
  writeId: string;
  order: TileOrder;
}

/** A refused sale, reopened in a draft of its own, so that the sale being served is left alone. */
export function Correction({ writeId, order }: CorrectionProps): ReactElement {
  const { t } = useTranslation();
  const { store } = useBooks();
  // Read once: saving the correction takes it off the list while this screen still shows.
  const [refused] = useState(() => store.getState().refused.find(({ write }) => write.id === writeId));

  if (refused?.write.type === 'sale.create') {
    return <ReopenedSale write={refused.write} refusal={refused.refusal} order={order} />;
  }
  return (
    <Page title={t('selling.correct.title')}>
      <BlankState
        icon="check-circle-outline"
        title={t('selling.correct.goneTitle')}
        message={t('selling.correct.goneMessage')}
        action={{ label: t('selling.title'), icon: 'plus', onPress: () => router.replace('/sell') }}
      />
    </Page>
  );
}

interface ReopenedSaleProps extends Pick<CorrectionProps, 'order'> {
  write: Write<'sale.create'>;
  refusal: Problem;
}

function ReopenedSale({ write, refusal, order }: ReopenedSaleProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const problemText = useProblemText();
  const { store, newId } = useBooks();
  const shopCurrency = useBusiness().currency;
  const draftName = `correction-${write.id}`;
  const { draft, setDraft } = useDraft(draftName, () =>
    reopenedCart(write.data, { products: store.getState().products, shopCurrency, format, newId }),
  );

  if (!draft) return <Page title={t('selling.correct.title')} />;
  return (
    <SaleForm
      title={t('selling.correct.title')}
      draftName={draftName}
      cart={draft}
      change={setDraft}
      order={order}
      notice={<Notice tone="caution" title={t('common.refused')} message={problemText(refusal)} />}
    />
  );
}
