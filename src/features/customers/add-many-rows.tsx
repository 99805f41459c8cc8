import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow, RowGroup } from '@/src/components/ui';
import { useMay } from '@/src/providers';

interface AddManyRowsProps {
  onLeave?: () => void;
}

export function AddManyRows({ onLeave }: AddManyRowsProps): ReactElement {
  const { t } = useTranslation();
  const maySetBalances = useMay('void');
  const opening = (path: string) => () => {
    onLeave?.();
    router.push(path);
  };

  return (
    <RowGroup>
      {maySetBalances && (
        <MenuRow
          icon="notebook-edit-outline"
          title={t('customers.many.notebook')}
          subtitle={t('customers.many.notebookHint')}
          onPress={opening('/notebook')}
        />
      )}
      <MenuRow
        icon="contacts-outline"
        title={t('customers.contacts.title')}
        subtitle={t('customers.many.contactsHint')}
        onPress={opening('/customers/contacts')}
      />
      {maySetBalances && (
        <MenuRow
          icon="file-table-outline"
          title={t('customers.many.file')}
          subtitle={t('customers.many.fileHint')}
          onPress={opening('/import?kind=customers')}
        />
      )}
    </RowGroup>
  );
}
