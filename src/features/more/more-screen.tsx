import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGES } from '@/core/format/languages';
import { Column, Page } from '@/src/components/layout';
import { Avatar, Badge, Icon, ListRow, MenuRow, RowGroup, SectionHeading } from '@/src/components/ui';
import { PremiumTag, usePremium } from '@/src/features/premium';
import { useSyncStatus } from '@/src/features/sync';
import { useFormat } from '@/src/i18n';
import { useAccount, useLanguage, useMe } from '@/src/providers';

import { menuFor } from './menu';
import { SignOutButton } from './sign-out-button';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const email = useAccount()?.email ?? me.email;
  const { active, until } = usePremium();
  const date = until && format.date(until);
  const plan = active ? t('more.premiumUntil', { date }) : t('more.premiumEnded', { date });
  const subtitles: Record<string, string> = {
    '/backup': useSyncStatus().label,
    '/language': LANGUAGES[useLanguage().language].name,
    '/shop': until ? plan : t('more.freePlan'),
  };

  return (
    <Page tab title={t('start.tabs.more')}>
      <RowGroup>
        <ListRow
          title={t('more.account')}
          subtitle={format.leftToRight(email)}
          leading={<Avatar name={me.name ?? email} size={48} />}
          badges={<Badge tone="brand" label={t(`common.role.${me.role}`)} />}
          trailing={<Icon name="chevron-right" size={20} tone="soft" />}
          onPress={() => router.navigate('/account')}
        />
      </RowGroup>
      {menuFor(me).map(({ heading, entries }) => (
        <Column key={heading} gap={2}>
          <SectionHeading title={t(heading)} />
          <RowGroup>
            {entries.map(({ href, icon, title, premium }) => (
              <MenuRow
                key={href}
                icon={icon}
                title={t(title)}
                subtitle={subtitles[href]}
                badge={premium && <PremiumTag />}
                onPress={() => router.navigate(href)}
              />
            ))}
          </RowGroup>
        </Column>
      ))}
      <SignOutButton />
    </Page>
  );
}
