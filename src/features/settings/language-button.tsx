import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGES, LANGUAGE_CODES } from '@/core/format/languages';
import { useToast } from '@/src/components/feedback';
import { PickerSheet } from '@/src/components/forms';
import { Button } from '@/src/components/ui';
import { useLanguage } from '@/src/providers';

const CHOICES = LANGUAGE_CODES.map((code) => ({ code, name: LANGUAGES[code].name }));

/** For a page's `actions`. It needs no account and no shop. */
export function LanguageButton(): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { language, setLanguage } = useLanguage();
  const [isOpen, setOpen] = useState(false);
  const { name } = LANGUAGES[language];

  return (
    <>
      <Button
        compact
        variant="quiet"
        icon="translate"
        label={name}
        aria-label={t('common.labelledValue', { label: t('common.language'), value: name })}
        onPress={() => setOpen(true)}
      />
      <PickerSheet
        visible={isOpen}
        title={t('common.language')}
        items={CHOICES}
        keyOf={({ code }) => code}
        rowOf={(choice) => ({ title: choice.name })}
        selectedKey={language}
        onPick={({ code }) => void setLanguage(code).catch(toast.fail)}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
