import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { problemOf, type Problem } from '@/core/errors';
import { BlankState, LoadingState, useConfirm, useToast } from '@/src/components/feedback';
import { Page } from '@/src/components/layout';
import { Button, ButtonRow, IconDisc, ListRow, MenuRow, Notice, RowGroup } from '@/src/components/ui';
import { useStationery } from '@/src/features/paper/use-stationery';
import { PremiumGate } from '@/src/features/premium';

import { FailureNotice } from './failure-notice';
import { PairingSheet } from './pairing-sheet';
import { PaperWidthField } from './paper-width-field';
import { usePrinter } from './printer-provider';
import { buildTestPage } from './test-page';

export function PrinterScreen(): ReactElement {
  return (
    <PremiumGate feature="printer">
      <PrinterSetup />
    </PremiumGate>
  );
}

function PrinterSetup(): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { isLoaded, settings } = useStore(usePrinter().store);
  const [isPairing, setPairing] = useState(false);
  const { device } = settings;

  function handlePaired(): void {
    setPairing(false);
    toast.show(t('printer.ready'));
  }

  if (!isLoaded) {
    return (
      <Page title={t('premium.name.printer')}>
        <LoadingState />
      </Page>
    );
  }
  return (
    <>
      {device ? (
        <PairedPage key={device.id} deviceName={device.name} onPair={() => setPairing(true)} />
      ) : (
        <UnpairedPage onPair={() => setPairing(true)} />
      )}
      {isPairing && <PairingSheet onPaired={handlePaired} onClose={() => setPairing(false)} />}
    </>
  );
}

function RequirementNotice(): ReactElement {
  const { t } = useTranslation();
  return <Notice icon="bluetooth" title={t('printer.needs.title')} message={t('printer.needs.message')} />;
}

function UnpairedPage({ onPair }: { onPair: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Page
      title={t('premium.name.printer')}
      footer={<Button icon="magnify" label={t('printer.find')} onPress={onPair} />}
    >
      <BlankState
        icon="printer-outline"
        title={t('printer.none.title')}
        message={t('printer.none.message')}
      />
      <RequirementNotice />
    </Page>
  );
}

function PairedPage({ deviceName, onPair }: { deviceName: string; onPair: () => void }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const confirm = useConfirm();
  const stationery = useStationery();
  const printer = usePrinter();
  const { settings, jobCount } = useStore(printer.store);
  const [failure, setFailure] = useState<Problem | null>(null);

  async function runAction(action: () => Promise<void>): Promise<void> {
    setFailure(null);
    await action().catch((error: unknown) => setFailure(problemOf(error)));
  }

  async function reconnectPrinter(): Promise<void> {
    await printer.checkConnection();
    toast.show(t('printer.ready'));
  }

  async function printTestPage(): Promise<void> {
    const result = await printer.printPaper(buildTestPage(stationery, settings));
    if (result === 'sent') toast.show(t('printer.sent'));
  }

  async function forgetPrinter(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('printer.forget.question', { name: deviceName }),
      message: t('printer.forget.message'),
      confirmLabel: t('printer.forget.confirm'),
      danger: true,
    });
    if (isConfirmed) await printer.forgetDevice().catch(toast.fail);
  }

  return (
    <Page
      title={t('premium.name.printer')}
      footer={
        <>
          {failure && <FailureNotice failure={failure} />}
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('printer.reconnect')}
              onPress={() => runAction(reconnectPrinter)}
            />
            <Button
              icon="printer-outline"
              label={t('printer.testPage.print')}
              onPress={() => runAction(printTestPage)}
            />
          </ButtonRow>
        </>
      }
    >
      <RowGroup>
        <ListRow
          title={deviceName}
          subtitle={jobCount > 0 ? t('printer.status.printing') : t('printer.status.paired')}
          leading={<IconDisc name="printer-outline" size={48} />}
          action={
            jobCount > 0 && (
              <Button compact variant="danger" label={t('printer.stop')} onPress={printer.cancelJobs} />
            )
          }
        />
      </RowGroup>
      <PaperWidthField />
      <RowGroup>
        <MenuRow icon="swap-horizontal" title={t('printer.pairAnother')} onPress={onPair} />
        <MenuRow icon="link-off" tone="bad" title={t('printer.forget.action')} onPress={forgetPrinter} />
      </RowGroup>
      <RequirementNotice />
    </Page>
  );
}
