import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { dayIn } from '@/core/dates';
import { Sheet } from '@/src/components/feedback';
import { IconButton, ListRow, RowGroup } from '@/src/components/ui';
import { useSingleFlight } from '@/src/hooks';
import { useFormat } from '@/src/i18n';
import { useBusiness } from '@/src/providers';

import type { ParkedSale } from './cart/counter';
import { useBill, useBuyer } from './use-bill';

interface ParkedActions {
  onResume: (sale: ParkedSale) => Promise<void>;
  onClear: (sale: ParkedSale) => Promise<void>;
}

interface ParkedSheetProps extends ParkedActions {
  sales: readonly ParkedSale[];
  isServing: boolean;
  onClose: () => void;
}

const NAMES_SHOWN = 5;

export function ParkedSheet({ sales, isServing, onClose, ...actions }: ParkedSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('selling.park.title')}
      subtitle={isServing ? t('selling.park.swap') : null}
      onClose={onClose}
    >
      <RowGroup>
        {sales.map((sale) => (
          <ParkedRow key={sale.draftName} sale={sale} {...actions} />
        ))}
      </RowGroup>
    </Sheet>
  );
}

function ParkedRow({ sale, onResume, onClear }: ParkedActions & { sale: ParkedSale }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { cart, parkedAt } = sale;
  const bill = useBill(cart);
  const buyer = useBuyer(cart);
  const parkedOn = dayIn(useBusiness().timeZone, Date.parse(parkedAt));
  const [resume] = useSingleFlight(() => onResume(sale));
  const names = cart.lines.slice(0, NAMES_SHOWN).map(({ name }) => name);

  return (
    <ListRow
      title={buyer?.name ?? t('common.walkIn')}
      subtitle={names.join(' · ')}
      amount={format.money(bill.total, bill.currency)}
      caption={parkedOn === bill.date ? format.time(parkedAt) : format.shortDay(parkedOn)}
      onPress={resume}
      action={
        <IconButton
          icon="delete-outline"
          tone="soft"
          label={t('selling.clear.action')}
          onPress={() => onClear(sale)}
        />
      }
    />
  );
}
