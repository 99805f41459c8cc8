import type { Member } from '@/core/records';
import { may, type Right } from '@/core/rights';
import type { IconName } from '@/src/components/ui';
import type { TextKey } from '@/src/i18n';

interface MenuEntry {
  href: string;
  icon: IconName;
  title: TextKey;
  /** Everyone's, if left out. */
  right?: Right;
  premium?: boolean;
}

interface MenuGroup {
  heading: TextKey;
  entries: MenuEntry[];
}

// prettier-ignore
const MENU: MenuGroup[] = [
  {
    heading: 'more.group.shop',
    entries: [
      { href: '/settings', icon: 'storefront-outline', title: 'settings.title', right: 'own' },
      { href: '/designs', icon: 'palette-outline', title: 'more.designs', right: 'own', premium: true },
      { href: '/staff', icon: 'account-group-outline', title: 'premium.name.staff', right: 'own', premium: true },
      { href: '/activity', icon: 'history', title: 'more.activity', right: 'own', premium: true },
      { href: '/shop', icon: 'crown-outline', title: 'more.shop', right: 'own' },
    ],
  },
  {
    heading: 'more.group.phone',
    entries: [
      { href: '/backup', icon: 'cloud-check-outline', title: 'backup.title' },
      { href: '/printer', icon: 'printer-outline', title: 'premium.name.printer', premium: true },
      { href: '/language', icon: 'translate', title: 'common.language' },
    ],
  },
  {
    heading: 'more.group.money',
    entries: [
      { href: '/quick', icon: 'calculator-variant-outline', title: 'home.shortcut.quickSale' },
      { href: '/collect', icon: 'bell-ring-outline', title: 'home.shortcut.collect' },
      { href: '/day', icon: 'cash-register', title: 'home.shortcut.daySummary' },
      { href: '/reports', icon: 'chart-box-outline', title: 'premium.name.reports', right: 'own', premium: true },
    ],
  },
  {
    heading: 'more.group.stock',
    entries: [
      { href: '/inventory', icon: 'package-variant-closed', title: 'premium.name.inventory', right: 'catalog', premium: true },
      { href: '/suppliers', icon: 'truck-outline', title: 'premium.name.suppliers', right: 'catalog', premium: true },
      { href: '/categories', icon: 'shape-outline', title: 'premium.name.categories', right: 'catalog', premium: true },
    ],
  },
  {
    heading: 'more.group.records',
    entries: [
      { href: '/notebook', icon: 'notebook-edit-outline', title: 'home.steps.title.notebook', right: 'void' },
      { href: '/import', icon: 'tray-arrow-down', title: 'more.import' },
      { href: '/export', icon: 'tray-arrow-up', title: 'more.export', right: 'own' },
    ],
  },
];

export function menuFor(member: Pick<Member, 'role' | 'canVoid'>): MenuGroup[] {
  return MENU.map(({ heading, entries }) => ({
    heading,
    entries: entries.filter(({ right = 'sell' }) => may(member, right)),
  })).filter(({ entries }) => entries.length > 0);
}
