import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { signOf } from '@/core/decimal';
import type { StockMovement } from '@/core/records';
import { IconDisc, type IconName } from '@/src/components/ui';
import { documentRoute } from '@/src/features/documents/routes';
import { joinDetails } from '@/src/features/paper/paper';
import { MarkedRow } from '@/src/features/sync';
import { useFormat } from '@/src/i18n';
import { useBooksState } from '@/src/providers';

import type { MovementWithLevel } from './running-levels';

type MovementKind = StockMovement['type'] | 'void';

const ICONS: Record<MovementKind, IconName> = {
  sale: 'receipt-text-outline',
  return: 'keyboard-return',
  receive: 'package-down',
  adjust: 'counter',
  void: 'cancel',
};

export function MovementRow({ movement }: { movement: MovementWithLevel }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { date, docId, docNumber, qtyDelta, reversal, type, unitCost } = movement;
  const kind: MovementKind = reversal ? 'void' : type;
  const isIncrease = signOf(qtyDelta) > 0;
  const supplier = useBooksState(({ suppliers }) => suppliers.get(movement.supplierId ?? ''));
  const otherAuthor = useBooksState(({ members, me }) =>
    movement.by === me?.uid ? undefined : members.all().find(({ uid }) => uid === movement.by),
  );

  function openDocument(id: string): void {
    // A reversal carries the date of the void, which cannot be used to look up the document.
    router.push(reversal ? `/documents/${id}` : documentRoute({ id, date }));
  }

  return (
    <MarkedRow
      recordId={movement.id}
      title={t(`inventory.movement.${kind}`, { number: format.leftToRight(docNumber ?? '') })}
      subtitle={joinDetails([
        format.day(date),
        supplier?.name,
        type === 'receive' && unitCost && t('inventory.costEach', { cost: format.money(unitCost) }),
        otherAuthor?.name ?? otherAuthor?.email,
        movement.note,
      ])}
      leading={<IconDisc name={ICONS[kind]} size={36} tone={isIncrease ? 'good' : 'soft'} />}
      amount={format.signedQuantity(qtyDelta)}
      tone={isIncrease ? 'good' : 'ink'}
      subAmount={t('products.stock.level', { quantity: format.quantity(movement.levelAfter) })}
      captionTone="soft"
      testID="movement-row"
      onPress={docId ? () => openDocument(docId) : undefined}
    />
  );
}
