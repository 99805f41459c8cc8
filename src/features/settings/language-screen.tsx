import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LANGUAGES, LANGUAGE_CODES, matchLanguage } from '@/core/format/languages';
import { useToast } from '@/src/components/feedback';
import { Page } from '@/src/components/layout';
import { Button, Icon, ListRow, Notice, RowGroup, Tappable } from '@/src/components/ui';
import { useBusiness, useLanguage, useMay, useSave } from '@/src/providers';

import { settingsWrite } from './shop-form';

export function LanguageScreen(): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const business = useBusiness();
  const { save } = useSave();
  const { language, setLanguage } = useLanguage();
  const ofDocuments = matchLanguage(business.language);
  const mayMatch = useMay('own') && ofDocuments !== language;

  return (
    <Page
      title={t('common.language')}
      subtitle={t('settings.language.subtitle')}
      footer={
        mayMatch && (
          <Button
            label={t('settings.language.useOnDocuments', { language: LANGUAGES[language].name })}
            onPress={() => save(settingsWrite(business, { language }))}
          />
        )
      }
    >
      <Notice
        icon="receipt-text-outline"
        message={t('settings.language.documents', { language: LANGUAGES[ofDocuments].name })}
      />
      <View role="radiogroup" aria-label={t('common.language')}>
        <RowGroup>
          {LANGUAGE_CODES.map((code) => (
            <Tappable
              key={code}
              role="radio"
              aria-label={LANGUAGES[code].name}
              aria-checked={code === language}
              onPress={() => void setLanguage(code).catch(toast.fail)}
            >
              <ListRow
                title={LANGUAGES[code].name}
                trailing={code === language && <Icon name="check-circle" tone="brand" />}
              />
            </Tappable>
          ))}
        </RowGroup>
      </View>
    </Page>
  );
}
