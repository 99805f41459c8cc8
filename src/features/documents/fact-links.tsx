import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isPayment } from '@/core/collections';
import { signOf } from '@/core/decimal';
import { isDocumentEntry } from '@/core/entries';
import { entryTitle } from '@/core/format/ledger-wording';
import type { Customer, Fact } from '@/core/records';
import { Icon, ListRow, Notice, RowGroup, SectionHeading } from '@/src/components/ui';
import { useCustomerRow } from '@/src/features/customers/customer-row';
import { useFormat } from '@/src/i18n';
import { useHistory } from '@/src/providers';

import { linkedEntries, type LinkedEntry } from './linked-entries';
import { documentRoute, paymentRoute } from './routes';

/** One payment can settle hundreds of sales. The customer's ledger has them all. */
const MOST_LINKS = 20;
const CHEVRON = <Icon name="chevron-right" size={20} tone="soft" />;

/** An adjustment has no screen of its own, so its row opens nothing. */
function EntryLink({ entry, amount }: LinkedEntry): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const route = isDocumentEntry(entry)
    ? documentRoute(entry)
    : entry.kind === 'payment' && paymentRoute(entry);
  return (
    <ListRow
      title={entryTitle(entry, t, format)}
      subtitle={format.day(entry.date)}
      amount={format.money(amount)}
      {...(route && { trailing: CHEVRON, onPress: () => router.push(route) })}
    />
  );
}

interface FactLinksProps {
  fact: Fact;
  customer: Customer | undefined;
}

/** What the shop sees beside a paper and the customer does not: notes, reasons, and the entries that it touches. */
export function FactLinks({ fact, customer }: FactLinksProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const customerRow = useCustomerRow();
  const { data: links = [] } = useHistory((history) => linkedEntries(history, fact), [fact]);
  const waiting = isPayment(fact) && signOf(fact.unallocated) > 0 ? fact.unallocated : null;

  return (
    <>
      {fact.voided?.reason ? (
        <Notice tone="soft" icon="cancel" title={t('documents.void.why')} message={fact.voided.reason} />
      ) : null}
      {isPayment(fact) && fact.note ? (
        <Notice tone="soft" icon="note-text-outline" title={t('documents.privateNote')} message={fact.note} />
      ) : null}
      {customer && (
        <RowGroup>
          <ListRow
            {...customerRow(customer)}
            trailing={CHEVRON}
            onPress={() => router.push(`/customers/${customer.id}`)}
          />
        </RowGroup>
      )}
      {(links.length > 0 || waiting !== null) && (
        <>
          <SectionHeading title={t(isPayment(fact) ? 'documents.whereItWent' : 'documents.related')} />
          <RowGroup>
            {links.slice(0, MOST_LINKS).map((link) => (
              <EntryLink key={link.entry.id} {...link} />
            ))}
            {links.length > MOST_LINKS && (
              <ListRow titleTone="soft" title={t('paper.moreLines', { count: links.length - MOST_LINKS })} />
            )}
            {waiting !== null && (
              <ListRow title={t('paper.keptOnAccount')} amount={format.money(waiting)} tone="good" />
            )}
          </RowGroup>
        </>
      )}
    </>
  );
}
