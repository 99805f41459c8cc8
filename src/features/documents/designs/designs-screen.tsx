import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FREE_DESIGN } from '@/core/premium';
import { useToast } from '@/src/components/feedback';
import { Page } from '@/src/components/layout';
import { Button, ChipRow, Notice } from '@/src/components/ui';
import { DESIGN_IDS, type DesignId } from '@/src/features/paper/designs';
import { PaperPreview } from '@/src/features/paper/paper-preview';
import { useStationery } from '@/src/features/paper/use-stationery';
import { RoleGate, usePremiumGuard } from '@/src/features/premium';
import { settingsWrite } from '@/src/features/settings/shop-form';
import { useBooksState, useSave, useToday } from '@/src/providers';

import { DesignThumbnail } from './design-thumbnail';
import { samplePaper } from './sample-paper';

export function DesignsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RoleGate right="own" title={t('documents.designs.title')}>
      <DesignChooser />
    </RoleGate>
  );
}

/** Any shop may see its own invoice in every design. Only using one needs Premium. */
function DesignChooser(): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const today = useToday();
  const stationery = useStationery();
  const products = useBooksState((state) => state.products);
  const { save } = useSave();
  const { active, guard, prompt } = usePremiumGuard('designs');
  const [picked, setPicked] = useState<DesignId>();
  const designId = picked ?? stationery.design;
  const { business } = stationery;
  const design = t(`documents.designs.name.${designId}`);
  const isInUse = designId === stationery.design;

  const samples = useMemo(() => {
    const listed = products.all().filter(({ deleted }) => !deleted);
    return DESIGN_IDS.map((id) => samplePaper({ ...stationery, design: id }, listed, today));
  }, [stationery, products, today]);
  const shown = samples.find((paper) => paper.design === designId);

  async function adopt(): Promise<void> {
    const { ok } = await save(settingsWrite(business, { designId }));
    if (ok) toast.show(t('common.saved'));
  }

  return (
    <Page
      title={t('documents.designs.title')}
      footer={
        <Button
          disabled={isInUse}
          icon={isInUse || active ? 'check' : 'crown-outline'}
          label={t(isInUse ? 'documents.designs.inUse' : 'documents.designs.use', { design })}
          onPress={guard(adopt)}
        />
      }
    >
      {!active && business.designId !== FREE_DESIGN && (
        <Notice tone="caution" message={t('documents.designs.lapsed')} />
      )}
      <ChipRow scroll role="radiogroup" aria-label={t('documents.designs.title')}>
        {samples.map((paper) => (
          <DesignThumbnail
            key={paper.design}
            paper={paper}
            selected={paper === shown}
            locked={!active && paper.design !== FREE_DESIGN}
            onPress={() => setPicked(paper.design)}
          />
        ))}
      </ChipRow>
      {shown && <PaperPreview paper={shown} />}
      {prompt}
    </Page>
  );
}
