import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '@/src/components/layout';
import { useBooks } from '@/src/providers';

import { FIRST_COUNTER, openCounter, type Counter } from './cart/counter';
import { Correction } from './correction';
import { CounterSale } from './counter-sale';
import { bestSellers, createTileOrder, type TileOrder } from './tiles/tile-order';

type SellParams = { customerId?: string; correct?: string };

export function SellScreen(): ReactElement {
  const { customerId, correct } = useLocalSearchParams<SellParams>();
  return <Opening key={`${customerId} ${correct}`} customerId={customerId} correct={correct} />;
}

function Opening({ customerId, correct }: SellParams): ReactElement {
  const { t } = useTranslation();
  const books = useBooks();
  const [opened, setOpened] = useState<{ counter: Counter; order: TileOrder } | null>(null);

  useEffect(() => {
    // Neither may keep a shop from selling.
    const counter = openCounter(books, customerId).catch(() => FIRST_COUNTER);
    const ranking = bestSellers(books).catch(() => []);
    void Promise.all([counter, ranking]).then(([counter, ids]) =>
      setOpened({ counter, order: createTileOrder(books.store.getState().products, ids) }),
    );
  }, [books, customerId]);

  if (!opened) return <Page title={t('selling.title')} />;
  if (correct) return <Correction writeId={correct} order={opened.order} />;
  return <CounterSale start={opened.counter} order={opened.order} customerId={customerId} />;
}
