import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/src/components/layout';
import { Shortcut, type IconName } from '@/src/components/ui';
import type { TextKey } from '@/src/i18n';

const SHORTCUTS = [
  { href: '/inventory', icon: 'package-variant-closed', label: 'premium.name.inventory' },
  { href: '/categories', icon: 'shape-outline', label: 'premium.name.categories' },
  { href: '/import?kind=products', icon: 'file-table-outline', label: 'products.list.import' },
] as const satisfies { href: Href; icon: IconName; label: TextKey }[];

export function CatalogShortcuts(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap={1}>
      {SHORTCUTS.map(({ href, icon, label }) => (
        <Shortcut key={href} icon={icon} label={t(label)} onPress={() => router.push(href)} />
      ))}
    </Row>
  );
}
