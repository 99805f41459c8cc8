import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { space } from '@/src/theme';

import { AppText, Icon, IconButton, Tappable, type IconName } from '../ui';
import { Labelled, useFieldStyles, type FieldWords } from './labelled';

export interface PickerWords extends FieldWords {
  placeholder?: string;
  disabled?: boolean;
  /** `label` is then used only in the accessible name. */
  hideLabel?: boolean;
  /** Offers to empty the field. */
  onClear?: () => void;
}

interface PickerFieldProps extends PickerWords {
  /** What is chosen, in words. */
  text: string | null | undefined;
  icon?: IconName;
  onPress: () => void;
}

/** Looks like a text field, and opens something to choose from. Its name is "label: choice". */
export function PickerField({
  text,
  icon = 'chevron-down',
  placeholder,
  disabled,
  onPress,
  onClear,
  label,
  hideLabel,
  hint,
  error,
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const field = useFieldStyles();
  const shown = text || (placeholder ?? t('common.choose'));
  const clear = text && !disabled ? onClear : undefined;

  function open(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Labelled label={label} hideLabel={hideLabel} hint={hint} error={error}>
      <View style={[field.box, disabled && field.locked, error ? field.faulty : null]}>
        <Tappable
          aria-label={t('common.labelledValue', { label, value: shown })}
          disabled={disabled}
          onPress={open}
          style={styles.target}
        >
          <AppText tone={text ? 'ink' : 'soft'} numberOfLines={2} style={styles.text}>
            {shown}
          </AppText>
          {!clear && <Icon name={disabled ? 'lock-outline' : icon} size={20} tone="soft" />}
        </Tappable>
        {clear && (
          <IconButton
            icon="close-circle"
            tone="soft"
            label={t('common.clearField', { label })}
            onPress={clear}
          />
        )}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  target: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[2],
    paddingHorizontal: 14,
    paddingVertical: space[2],
  },
  text: { flex: 1 },
});
