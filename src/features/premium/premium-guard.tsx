import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/src/components/feedback';
import { Button, ListRow, RowGroup } from '@/src/components/ui';

import type { PremiumFeature } from './features';
import { PremiumTag } from './premium-tag';
import { UpgradePrompt, useUpgradeAction } from './upgrade-prompt';
import { usePremium } from './use-premium';

interface PremiumGuard {
  active: boolean;
  /** Wraps an action, so that without Premium it opens the prompt in its place. */
  guard: <Args extends unknown[]>(action: (...args: Args) => unknown) => (...args: Args) => unknown;
  /** Render it in the screen, or inside the sheet that holds the action. */
  prompt: ReactElement;
}

/** `onLeave` runs before the Shop opens: a sheet that holds the action closes itself there. */
export function usePremiumGuard(feature: PremiumFeature, onLeave?: () => void): PremiumGuard {
  const { t } = useTranslation();
  const { active } = usePremium();
  const upgrade = useUpgradeAction();
  const [isAsking, setAsking] = useState(false);

  function leave(): void {
    setAsking(false);
    onLeave?.();
    upgrade.onPress();
  }

  return {
    active,
    guard: (action) => (active ? action : () => setAsking(true)),
    prompt: (
      <Sheet
        visible={isAsking}
        title={t(`premium.name.${feature}`)}
        onClose={() => setAsking(false)}
        footer={<Button {...upgrade} onPress={leave} />}
      >
        <UpgradePrompt feature={feature} />
      </Sheet>
    ),
  };
}

interface PremiumFieldProps {
  feature: PremiumFeature;
  label: string;
  /** What the record has, to read after a lapse. */
  value?: string | null;
  onLeave?: () => void;
  /** The field itself. */
  children: ReactNode;
}

/** Without Premium, a row that opens the prompt stands in for the field. */
export function PremiumField({ feature, label, value, onLeave, children }: PremiumFieldProps): ReactNode {
  const { active, guard, prompt } = usePremiumGuard(feature, onLeave);
  if (active) return children;
  return (
    <>
      <RowGroup>
        <ListRow title={label} subtitle={value} trailing={<PremiumTag />} onPress={guard(() => undefined)} />
      </RowGroup>
      {prompt}
    </>
  );
}
