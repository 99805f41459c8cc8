import { startTransition, useOptimistic, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { useLargeText } from '@/src/hooks';
import { MAX_FONT_SCALE, useTheme } from '@/src/theme';

import { Icon, IconButton } from '../ui';
import { useFieldStyles } from './labelled';

interface SearchBoxProps {
  value: string;
  onChange: (text: string) => void;
  label?: string;
  /** Defaults to `label`. With large text it is always "Search", because a longer one would be clipped. */
  placeholder?: string;
  /** An `IconButton` inside the box. */
  action?: ReactNode;
  autoFocus?: boolean;
  /** Gets the text in the box, which `value` may not have caught up with. */
  onSubmitEditing?: (text: string) => void;
  ref?: Ref<TextInput>;
}

export function SearchBox({
  value,
  onChange,
  onSubmitEditing,
  label,
  placeholder,
  action,
  ...input
}: SearchBoxProps): ReactElement {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const styles = useFieldStyles();
  const isLargeText = useLargeText();
  const [focused, setFocused] = useState(false);
  const name = label ?? t('common.search');
  const [text, showText] = useOptimistic(value);

  // Only the box answers a key at once. The screen and its list follow in a render that the next key can interrupt.
  function change(next: string): void {
    startTransition(() => {
      showText(next);
      onChange(next);
    });
  }

  return (
    <View style={[styles.box, focused && styles.focused]}>
      <View style={styles.before}>
        <Icon name="magnify" tone="soft" />
      </View>
      <TextInput
        {...input}
        role="searchbox"
        aria-label={name}
        placeholder={isLargeText ? t('common.search') : (placeholder ?? name)}
        placeholderTextColor={colors.soft}
        cursorColor={colors.brand}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        onChangeText={change}
        onSubmitEditing={() => onSubmitEditing?.(text)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
      />
      {text !== '' && (
        <IconButton icon="close-circle" tone="soft" label={t('common.clear')} onPress={() => change('')} />
      )}
      {action}
    </View>
  );
}
