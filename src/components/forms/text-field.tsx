import {
  startTransition,
  use,
  useEffect,
  useOptimistic,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE, space, themedStyles, useTheme } from '@/src/theme';

import { FocusedFieldContext } from '../layout';
import { AppText, IconButton } from '../ui';
import { Labelled, useFieldStyles, type FieldWords } from './labelled';

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false } as const;
/** react-native-web knows only `blurOnSubmit`. */
const MOVES_ON = { enterKeyHint: 'next', submitBehavior: 'submit', blurOnSubmit: false } as const;

const CONTENTS = {
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { ...AS_TYPED, inputMode: 'email', autoComplete: 'email' },
  phone: { inputMode: 'tel' },
  digits: { inputMode: 'numeric' },
  code: { inputMode: 'numeric', autoComplete: 'one-time-code' },
  password: { ...AS_TYPED, autoComplete: 'current-password' },
  newPassword: { ...AS_TYPED, autoComplete: 'new-password' },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps
  extends FieldWords, Omit<TextInputProps, 'onChange' | 'onChangeText' | 'style'> {
  value: string;
  onChange: (text: string) => void;
  /** Picks the keypad and autofill. A password is hidden, with a button to show it. */
  content?: keyof typeof CONTENTS;
  prefix?: string;
  suffix?: string;
  /** An `IconButton` inside the box. */
  action?: ReactNode;
  /** For the one figure that a screen is about. */
  large?: boolean;
  /** Makes the return key "next", and keeps the keyboard up. */
  onNext?: () => void;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  value,
  onChange,
  content,
  prefix,
  suffix,
  action,
  large,
  onNext,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const field = useFieldStyles();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const isSecret = content === 'password' || content === 'newPassword';
  const isLeftToRight = content !== undefined && content !== 'name';
  const unitVariant = large ? 'title' : 'strong';
  const [selection, setSelection] = useState<TextInputProps['selection']>();

  const box = useRef<View>(null);
  const setFocusedField = use(FocusedFieldContext);
  // In a portal, `value` arrives one commit late. Until then TextInput would revert the text and move the caret.
  const [text, setOptimisticText] = useOptimistic(value);

  function handleChangeText(nextText: string): void {
    startTransition(() => setOptimisticText(nextText));
    onChange(nextText);
  }

  useEffect(() => {
    if (!focused) return undefined;
    setFocusedField(box.current);
    return () => setFocusedField(null);
  }, [focused, setFocusedField]);

  // The selection is controlled for one frame only, so that the user can move the caret afterwards.
  useEffect(() => {
    if (!selection) return;
    const frame = requestAnimationFrame(() => setSelection(undefined));
    return () => cancelAnimationFrame(frame);
  }, [selection]);

  return (
    <Labelled label={label} hint={hint} error={error}>
      <View
        ref={box}
        style={[
          field.box,
          focused && field.focused,
          input.readOnly && field.locked,
          error ? field.faulty : null,
        ]}
      >
        {prefix ? (
          <AppText aria-hidden variant={unitVariant} tone="soft" style={field.before}>
            {prefix}
          </AppText>
        ) : null}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          secureTextEntry={isSecret && !revealed}
          placeholderTextColor={colors.soft}
          cursorColor={colors.brand}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          // iOS number pads have no return key. This label adds a toolbar button that acts as one.
          inputAccessoryViewButtonLabel={onNext ? t('common.next') : t('common.done')}
          {...(content && CONTENTS[content])}
          {...(onNext && { ...MOVES_ON, onSubmitEditing: onNext })}
          {...input}
          // react-native-web selects on a timer, which can catch and then replace the first key typed.
          selectTextOnFocus={Platform.OS !== 'web' && input.selectTextOnFocus}
          selection={selection}
          value={text}
          onChangeText={handleChangeText}
          onFocus={(event) => {
            setFocused(true);
            // iOS ignores `selectTextOnFocus` with `autoFocus`, so typed digits would be appended to the value.
            if (input.selectTextOnFocus && value !== '') setSelection({ start: 0, end: value.length });
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            field.input,
            large && styles.large,
            input.multiline && styles.multiline,
            isLeftToRight && styles.leftToRight,
          ]}
        />
        {suffix ? (
          <AppText aria-hidden variant={unitVariant} tone="soft" style={field.after}>
            {suffix}
          </AppText>
        ) : null}
        {isSecret && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            tone="soft"
            label={revealed ? t('common.hideTyped') : t('common.showTyped')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
        {action}
      </View>
    </Labelled>
  );
}

const useStyles = themedStyles(({ lettering }) => ({
  large: { minHeight: 64, fontFamily: lettering.title.fontFamily, fontSize: lettering.title.fontSize },
  // A right-to-left paragraph would reverse the digit groups of `0803 555 0141`.
  leftToRight: { writingDirection: 'ltr' },
  multiline: { minHeight: 96, paddingVertical: space[3], textAlignVertical: 'top' },
}));
