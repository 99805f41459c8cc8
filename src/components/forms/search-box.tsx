import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { useTheme } from '@/src/theme';

import { Icon, IconButton } from '../ui';
import { useFieldStyles } from './labelled';

interface SearchBoxProps {
  value: string;
  onChange: (text: string) => void;
  /** Its name and its placeholder. */
  label?: string;
  /** An `IconButton` inside the box. */
  action?: ReactNode;
  autoFocus?: boolean;
  onSubmitEditing?: () => void;
  ref?: Ref<TextInput>;
}

export function SearchBox({ onChange, label, action, ...input }: SearchBoxProps): ReactElement {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const styles = useFieldStyles();
  const [focused, setFocused] = useState(false);
  const name = label ?? t('common.search');

  return (
    <View style={[styles.box, focused && styles.focused]}>
      <View style={styles.before}>
        <Icon name="magnify" tone="soft" />
      </View>
      <TextInput
        {...input}
        role="searchbox"
        aria-label={name}
        placeholder={name}
        placeholderTextColor={colors.soft}
        cursorColor={colors.brand}
        keyboardAppearance={scheme}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
      />
      {input.value !== '' && (
        <IconButton icon="close-circle" tone="soft" label={t('common.clear')} onPress={() => onChange('')} />
      )}
      {action}
    </View>
  );
}
