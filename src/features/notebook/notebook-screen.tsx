import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { money, signOf, sumCents } from '@/core/decimal';
import type { Customer } from '@/core/records';
import { BlankState, useToast } from '@/src/components/feedback';
import { useLeaveGuard, useRuledForm } from '@/src/components/forms';
import { Column, ItemList, Page, Row, goBack } from '@/src/components/layout';
import { Button, ButtonRow } from '@/src/components/ui';
import type { Summary } from '@/src/features/import/plan/summary';
import { RoleGate } from '@/src/features/premium';
import { useFormat } from '@/src/i18n';
import { useBooks, useBusiness, useSave, useToday } from '@/src/providers';
import { useServices } from '@/src/services';

import {
  copyIntents,
  debtsIn,
  lookalikes,
  undoIntents,
  type CopiedDebt,
  type TypedDebt,
} from './copied-debts';
import { CopiedRow } from './copied-row';
import { DEBT_RULES, DebtFields } from './debt-fields';
import { KnownCustomerSheet } from './known-customer-sheet';
import { PasteList } from './paste-list';
import { linesToMend } from './pasted-list';

const keyOf = ({ id }: CopiedDebt): string => id;

export function NotebookScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RoleGate right="void" title={t('transfer.notebook.title')}>
      <Notebook />
    </RoleGate>
  );
}

function Notebook(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const { store, newId } = useBooks();
  const { country } = useBusiness();
  const { phone } = useServices();
  const { save } = useSave();
  const today = useToday();
  const form = useRuledForm(DEBT_RULES);
  const [copied, setCopied] = useState<CopiedDebt[]>([]);
  const [asking, setAsking] = useState<{ typed: TypedDebt; customers: Customer[] } | null>(null);
  const [pasting, setPasting] = useState(false);
  const [pasted, setPasted] = useState('');
  useLeaveGuard(form.dirty || pasted !== '');

  async function copy(typed: TypedDebt, existing?: Customer): Promise<boolean> {
    const debt = {
      ...typed,
      name: existing?.name ?? typed.name,
      id: newId(),
      customerId: existing?.id ?? newId(),
      isNewCustomer: !existing,
    };
    setAsking(null);
    if (!(await save(copyIntents(debt, existing, today))).ok) return false;
    setCopied((before) => [debt, ...before]);
    phone.haptic('tick');
    form.reset();
    form.focus('name');
    return true;
  }

  const next = form.submit((typed) => {
    const customers = lookalikes(store.getState().customers.all(), typed, country);
    if (customers.length === 0) return copy(typed);
    setAsking({ typed, customers });
    return false;
  });

  async function undo(debt: CopiedDebt): Promise<void> {
    if (!(await save(undoIntents(debt, store.getState().customers.get(debt.customerId), today))).ok) return;
    setCopied((before) => before.filter(({ id }) => id !== debt.id));
    if (form.dirty)
      return toast.show(
        t('transfer.notebook.undone', { name: debt.name, amount: format.money(debt.amount) }),
      );
    // Back in the form, a slip is mended without typing everything again.
    for (const name of ['name', 'amount', 'phone', 'since'] as const) form.set(name, debt[name]);
    form.focus('amount');
  }

  function takePasted({ toSave, groups }: Summary): void {
    const rest = linesToMend(pasted, groups.skip);
    if (rest !== '') toast.show(t('transfer.notebook.linesKept'));
    setCopied((before) => debtsIn(toSave, today).concat(before));
    setPasted(rest);
    setPasting(false);
  }

  if (pasting)
    return (
      <PasteList text={pasted} onChange={setPasted} onSaved={takePasted} onBack={() => setPasting(false)} />
    );

  const debts = copied.filter(({ amount }) => signOf(amount) > 0);
  const soFar = t('transfer.notebook.soFar', {
    count: debts.length,
    number: format.count(debts.length),
    amount: format.money(money(sumCents(debts, ({ amount }) => amount))),
  });

  return (
    <Page
      title={t('transfer.notebook.title')}
      subtitle={soFar}
      scroll={false}
      footer={
        <Row gap={2}>
          {copied.length > 0 && <Button variant="quiet" compact label={t('common.done')} onPress={goBack} />}
          <Column fill>
            <Button label={t('common.next')} onPress={next} />
          </Column>
        </Row>
      }
    >
      <ItemList
        items={copied}
        keyOf={keyOf}
        renderItem={(debt) => <CopiedRow debt={debt} onUndo={undo} />}
        header={<DebtFields form={form} today={today} onNext={next} />}
        empty={
          <BlankState
            icon="notebook-edit-outline"
            title={t('transfer.notebook.start')}
            message={t('transfer.notebook.startHelp')}
          />
        }
        footer={
          <ButtonRow>
            <Button
              variant="secondary"
              icon="content-paste"
              label={t('transfer.notebook.paste')}
              onPress={() => setPasting(true)}
            />
            <Button
              variant="secondary"
              icon="file-table-outline"
              label={t('transfer.notebook.importFile')}
              onPress={() => router.push('/import?kind=customers')}
            />
          </ButtonRow>
        }
      />
      {asking && (
        <KnownCustomerSheet
          customers={asking.customers}
          amount={asking.typed.amount}
          onChoose={(customer) => void copy(asking.typed, customer)}
          onClose={() => setAsking(null)}
        />
      )}
    </Page>
  );
}
