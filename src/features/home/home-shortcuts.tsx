import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { may, type Right } from '@/core/rights';
import { Row } from '@/src/components/layout';
import { Shortcut, type IconName } from '@/src/components/ui';
import type { TextKey } from '@/src/i18n';
import { useMe } from '@/src/providers';

const SHORTCUTS = [
  { href: '/quick', icon: 'calculator-variant-outline', label: 'home.shortcut.quickSale', right: 'sell' },
  { href: '/collect', icon: 'bell-ring-outline', label: 'home.shortcut.collect', right: 'sell' },
  { href: '/day', icon: 'cash-register', label: 'home.shortcut.daySummary', right: 'sell' },
  { href: '/inventory', icon: 'package-variant-closed', label: 'premium.name.inventory', right: 'catalog' },
  { href: '/reports', icon: 'chart-box-outline', label: 'premium.name.reports', right: 'own' },
] as const satisfies { href: Href; icon: IconName; label: TextKey; right: Right }[];

/** Of the screen's width. Shortcuts that do not fit are still under More. */
const ROOM_EACH = 72;
const ALWAYS_SHOWN = 3;

export function HomeShortcuts(): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const { width, fontScale } = useWindowDimensions();
  const fitting = Math.max(ALWAYS_SHOWN, Math.floor(width / (ROOM_EACH * fontScale)));

  return (
    <Row gap={1}>
      {SHORTCUTS.filter(({ right }) => may(me, right))
        .slice(0, fitting)
        .map(({ href, icon, label }) => (
          <Shortcut key={href} icon={icon} label={t(label)} onPress={() => router.navigate(href)} />
        ))}
    </Row>
  );
}
