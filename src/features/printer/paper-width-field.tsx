import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useToast } from '@/src/components/feedback';
import { Labelled } from '@/src/components/forms';
import { ChoiceChips } from '@/src/components/ui';

import { usePrinter } from './printer-provider';
import { PAPER_WIDTHS } from './slip/paper-width';

export function PaperWidthField(): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const printer = usePrinter();
  const paperWidth = useStore(printer.store, ({ settings }) => settings.paperWidth);

  return (
    <Labelled label={t('printer.width.label')} hint={t('printer.width.hint')}>
      <ChoiceChips
        label={t('printer.width.label')}
        options={PAPER_WIDTHS.map((width) => ({ value: width, label: t('printer.width.value', { width }) }))}
        value={paperWidth}
        onChange={(width) => printer.setPaperWidth(width).catch(toast.fail)}
      />
    </Labelled>
  );
}
