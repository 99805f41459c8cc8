import { useLocalSearchParams } from 'expo-router';
import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { NO_MONEY } from '@/core/decimal';
import { Keypad, KeypadDisplay } from '@/src/components/forms';
import { Column, Page } from '@/src/components/layout';
import { Button, ButtonRow } from '@/src/components/ui';
import { translatorFor, useFormat } from '@/src/i18n';
import { useBooks, useBusiness, useDraft, useLatest } from '@/src/providers';
import { space } from '@/src/theme';

import { emptyCart, markUnpaid, setCustomer, type ChangeCart } from '../cart/cart';
import { CustomerChips } from '../checkout/customer-chips';
import { DoubleTapShield } from '../double-tap-shield';
import { useBill, useBuyer } from '../use-bill';
import { useCharge } from '../use-charge';
import { useSaveSale } from '../use-save-sale';
import { saveLabel } from '../wording';
import { QuickDetails } from './quick-details';
import { isAbandoned, quickCart, type QuickSale } from './quick-sale';

export function QuickScreen(): ReactElement {
  const { t } = useTranslation();
  const { newId } = useBooks();
  const { customerId = null } = useLocalSearchParams<{ customerId?: string }>();
  // One draft per `customerId`, so that an amount entered from one ledger never appears in another.
  const draftName = customerId ? `quick-sale-${customerId}` : 'quick-sale';
  const { draft, setDraft, resetDraft } = useDraft<QuickSale>(draftName, () => ({
    cart: emptyCart(newId, customerId),
    entry: '',
    note: '',
  }));

  // Otherwise a customer selected on an earlier visit would be charged for the next sale.
  const resetAbandonedDraft = useLatest(() => {
    if (draft && isAbandoned(draft, customerId)) resetDraft();
  });
  const draftId = draft?.cart.id;
  useLayoutEffect(resetAbandonedDraft, [draftId, resetAbandonedDraft]);

  if (!draft) return <Page title={t('selling.quick.title')} />;
  return <QuickForm key={draft.cart.id} draftName={draftName} sale={draft} onChange={setDraft} />;
}

interface QuickFormProps {
  draftName: string;
  sale: QuickSale;
  onChange: (change: (sale: QuickSale) => QuickSale) => void;
}

const KEYPAD_HEIGHT_RATIO = 0.36;
const MAX_KEYPAD_HEIGHT = 320;
const MIN_HEIGHT_FOR_FULL_DISPLAY = 700;

function QuickForm({ draftName, sale, onChange }: QuickFormProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { height } = useWindowDimensions();
  const cart = quickCart(sale, translatorFor(useBusiness().language)('selling.quick.lineName'));
  const bill = useBill(cart);
  const buyer = useBuyer(cart);
  const saver = useSaveSale(draftName, sale, 'quick');
  const { chargeSale, picker } = useCharge(markUnpaid(cart), saver);
  const isBlank = bill.total === NO_MONEY;
  const changeCart: ChangeCart = (change) => onChange((now) => ({ ...now, cart: change(now.cart) }));

  return (
    <Page
      title={t('selling.quick.title')}
      error={saver.failure}
      dock={
        <View
          style={[styles.keypad, { minHeight: Math.min(height * KEYPAD_HEIGHT_RATIO, MAX_KEYPAD_HEIGHT) }]}
        >
          <Keypad value={sale.entry} onChange={(entry) => onChange((now) => ({ ...now, entry }))} />
        </View>
      }
      footer={
        <>
          <ButtonRow>
            <Button
              variant={buyer ? 'primary' : 'secondary'}
              label={
                buyer ? t('selling.save.charge', { amount: format.money(bill.total) }) : t('selling.credit')
              }
              disabled={isBlank}
              onPress={chargeSale}
            />
            <Button
              variant={buyer ? 'secondary' : 'primary'}
              label={saveLabel(bill, t, format)}
              disabled={isBlank}
              onPress={() => saver.saveSale(cart)}
            />
          </ButtonRow>
          <DoubleTapShield />
        </>
      }
    >
      <Column gap={0} style={styles.body}>
        <CustomerChips
          buyer={buyer}
          debt={bill.total}
          onChange={(id) => changeCart((now) => setCustomer(now, id))}
        />
        <KeypadDisplay
          label={t('common.total')}
          value={sale.entry}
          compact={height < MIN_HEIGHT_FOR_FULL_DISPLAY}
        />
        <QuickDetails
          sale={sale}
          changeCart={changeCart}
          onNote={(note) => onChange((now) => ({ ...now, note }))}
        />
      </Column>
      {picker}
    </Page>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, marginBottom: -space[4] },
  keypad: { paddingHorizontal: space[2] },
});
