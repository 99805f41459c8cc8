import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoMatches, useToast } from '@/src/components/feedback';
import { SearchBox, useLeaveGuard } from '@/src/components/forms';
import { ItemList, Page } from '@/src/components/layout';
import { AppText, Avatar, Button, ListRow, SectionHeading } from '@/src/components/ui';
import { useSearch } from '@/src/hooks';
import { useFormat } from '@/src/i18n';
import { useBooks, useBooksState, useBusiness, useSave } from '@/src/providers';
import type { PhoneContact } from '@/src/services/contacts';

import { candidatesOf, importWrite, isImportable, type Candidate } from './contact-import';
import { customerSearchText } from './customer-search';

/** One save is one stored value, which has to stay small. */
const CONTACTS_PER_SAVE = 250;

interface ContactChoicesProps {
  contacts: readonly PhoneContact[];
  notice: ReactNode;
}

export function ContactChoices({ contacts, notice }: ContactChoicesProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const { newId } = useBooks();
  const { save } = useSave();
  const { country } = useBusiness();
  const customers = useBooksState((state) => state.customers);
  const [query, setQuery] = useState('');
  const [ticked, setTicked] = useState<ReadonlySet<string>>(new Set());

  const candidates = useMemo(
    () => candidatesOf(contacts, customers.all(), country),
    [contacts, customers, country],
  );
  const chosen = useMemo(
    () => candidates.filter((each) => ticked.has(each.id) && isImportable(each)),
    [candidates, ticked],
  );
  const { matches } = useSearch(candidates, query, customerSearchText);
  // A contact that may be someone already in the books is only ever ticked by hand.
  const plain = useMemo(() => matches.filter(({ outcome }) => outcome === 'new'), [matches]);
  const isAllTicked = plain.every(({ id }) => ticked.has(id));
  const leave = useLeaveGuard(chosen.length > 0);

  const tick = useCallback((some: readonly Candidate[], on: boolean) => {
    setTicked((before) => {
      const after = new Set(before);
      for (const { id } of some) after[on ? 'add' : 'delete'](id);
      return after;
    });
  }, []);

  async function importChosen(): Promise<void> {
    for (let start = 0; start < chosen.length; start += CONTACTS_PER_SAVE) {
      const some = chosen.slice(start, start + CONTACTS_PER_SAVE);
      if (!(await save(some.map((each) => importWrite(each, newId)))).ok) return;
    }
    leave();
    toast.show(t('customers.contacts.done', { count: chosen.length }));
  }

  const renderItem = useCallback(
    (candidate: Candidate) => {
      const { id, name, phone, outcome, match } = candidate;
      const remark = outcome !== 'new' && (
        <AppText variant="caption" tone={isImportable(candidate) ? 'caution' : 'soft'}>
          {t(`customers.contacts.outcome.${outcome}`, { name: match?.name })}
        </AppText>
      );
      const choice = isImportable(candidate) && {
        checked: ticked.has(id),
        onPress: () => tick([candidate], !ticked.has(id)),
      };
      return (
        <ListRow
          title={name}
          titleTone={choice ? 'ink' : 'soft'}
          subtitle={phone && phone !== name ? format.leftToRight(phone) : null}
          leading={<Avatar name={name} />}
          badges={remark}
          {...choice}
        />
      );
    },
    [format, t, tick, ticked],
  );

  const tickAll = {
    label: isAllTicked ? t('customers.contacts.selectNone') : t('customers.contacts.selectAll'),
    onPress: () => (isAllTicked ? tick(matches, false) : tick(plain, true)),
  };

  return (
    <Page
      title={t('customers.contacts.title')}
      scroll={false}
      pinned={
        <>
          <SearchBox label={t('customers.search')} value={query} onChange={setQuery} />
          <SectionHeading
            title={t('customers.contacts.count', { count: matches.length })}
            action={plain.length > 0 ? tickAll : undefined}
          />
        </>
      }
      footer={
        <Button
          label={
            chosen.length > 0
              ? t('customers.contacts.import', { count: chosen.length })
              : t('customers.contacts.choose')
          }
          disabled={chosen.length === 0}
          onPress={importChosen}
        />
      }
    >
      <ItemList
        items={matches}
        keyOf={({ id }) => id}
        renderItem={renderItem}
        resetKey={query}
        header={notice}
        empty={<NoMatches />}
      />
    </Page>
  );
}
