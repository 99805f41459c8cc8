import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { NO_MONEY } from '@/core/decimal';
import { Keypad, KeypadDisplay } from '@/src/components/forms';
import { Column, Page } from '@/src/components/layout';
import { Button, ButtonRow } from '@/src/components/ui';
import { translatorFor, useFormat } from '@/src/i18n';
import { useBooks, useBusiness, useDraft } from '@/src/providers';
import { space } from '@/src/theme';

import { emptyCart, onCredit, setCustomer, type ChangeCart } from '../cart/cart';
import { CustomerChips } from '../checkout/customer-chips';
import { DoubleTapShield } from '../double-tap-shield';
import { useBill, useBuyer } from '../use-bill';
import { useCharge } from '../use-charge';
import { useRingUp } from '../use-ring-up';
import { saveLabel } from '../wording';
import { QuickDetails } from './quick-details';
import { quickCart, type QuickSale } from './quick-sale';

export function QuickScreen(): ReactElement {
  const { t } = useTranslation();
  const { newId } = useBooks();
  const { customerId } = useLocalSearchParams<{ customerId?: string }>();
  // An amount begun from one ledger must not turn up on anyone else's.
  const draftName = customerId ? `quick-sale-${customerId}` : 'quick-sale';
  const { draft, setDraft } = useDraft<QuickSale>(draftName, () => ({
    cart: emptyCart(newId, customerId),
    entry: '',
    note: '',
  }));

  if (!draft) return <Page title={t('selling.quick.title')} />;
  return <QuickForm key={draft.cart.id} draftName={draftName} sale={draft} onChange={setDraft} />;
}

interface QuickFormProps {
  draftName: string;
  sale: QuickSale;
  onChange: (change: (sale: QuickSale) => QuickSale) => void;
}

const KEYPAD_SHARE = 0.36;
const TALLEST_KEYPAD = 320;

function QuickForm({ draftName, sale, onChange }: QuickFormProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { height } = useWindowDimensions();
  const cart = quickCart(sale, translatorFor(useBusiness().language)('selling.quick.lineName'));
  const bill = useBill(cart);
  const buyer = useBuyer(cart);
  const till = useRingUp(draftName, sale, 'quick');
  const { charge, picker } = useCharge(cart, bill, till);
  const isBlank = bill.total === NO_MONEY;
  const changeCart: ChangeCart = (change) => onChange((now) => ({ ...now, cart: change(now.cart) }));

  return (
    <Page
      title={t('selling.quick.title')}
      error={till.failure}
      dock={
        <View style={[styles.keypad, { minHeight: Math.min(height * KEYPAD_SHARE, TALLEST_KEYPAD) }]}>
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
              // A chosen customer's credit limit is already on the screen, so nothing is left to ask.
              onPress={buyer ? () => till.ringUp(onCredit(cart, buyer.id)) : charge}
            />
            <Button
              variant={buyer ? 'secondary' : 'primary'}
              label={saveLabel(bill, t, format)}
              disabled={isBlank}
              onPress={() => till.ringUp(cart)}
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
        <KeypadDisplay label={t('common.total')} value={sale.entry} />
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
