import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '@/src/hooks';
import { useFormat } from '@/src/i18n';
import { useServices } from '@/src/services';
import { corner, size, space, themedStyles } from '@/src/theme';

import { AmountText, AppText, Icon, Tappable } from '../ui';
import { keypadTotal, pressKey, type KeypadEntry, type KeypadKey } from './keypad-entry';

interface KeypadDisplayProps {
  label: string;
  value: KeypadEntry;
  currency?: string;
  /** Omits the label and uses a smaller total, for short screens. */
  compact?: boolean;
}

const MOST_TERMS_SHOWN = 4;

/** The total, and under it the sum or the decimals being keyed in. */
export function KeypadDisplay({ label, value, currency, compact }: KeypadDisplayProps): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const terms = value.replace(/\./g, format.decimalMark).split('+');
  const latest = terms.length > MOST_TERMS_SHOWN ? ['…', ...terms.slice(-MOST_TERMS_SHOWN)] : terms;
  const total = format.money(keypadTotal(value), currency);
  useAnnouncement(value && total);

  return (
    <View accessible style={styles.display}>
      {!compact && (
        <AppText variant="label" tone="soft" align="center">
          {label}
        </AppText>
      )}
      <AmountText
        variant="display"
        tone={value ? 'ink' : 'soft'}
        align="center"
        style={!compact && styles.total}
      >
        {total}
      </AmountText>
      <AmountText variant="body" tone="soft" align="center">
        {/[+.]/.test(value) ? format.leftToRight(latest.join(' + ')) : ' '}
      </AmountText>
    </View>
  );
}

interface KeypadProps {
  value: KeypadEntry;
  onChange: (entry: KeypadEntry) => void;
}

const DIGIT_ROWS: KeypadKey[][] = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['00', '0', '.'],
];

export function Keypad({ value, onChange }: KeypadProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { decimalMark } = useFormat();
  const { phone } = useServices();

  function press(key: KeypadKey): void {
    phone.haptic('tick');
    onChange(pressKey(value, key));
  }

  return (
    <View style={[styles.row, styles.pad]}>
      <View style={styles.digits}>
        {DIGIT_ROWS.map((keys) => (
          <View key={keys[0]} style={styles.row}>
            {keys.map((key) => (
              <Tappable
                key={key}
                aria-label={key === '.' ? t('common.keypad.point') : key}
                onPress={() => press(key)}
                style={[styles.key, styles.digit]}
                pressedStyle={styles.pressed}
              >
                <AppText variant="title">{key === '.' ? decimalMark : key}</AppText>
              </Tappable>
            ))}
          </View>
        ))}
      </View>
      <View style={styles.commands}>
        <Tappable
          aria-label={t('common.keypad.erase')}
          onPress={() => press('erase')}
          onLongPress={() => press('clear')}
          style={[styles.key, styles.command]}
        >
          <Icon name="backspace-outline" size={24} />
        </Tappable>
        <Tappable
          aria-label={t('common.keypad.plus')}
          onPress={() => press('+')}
          style={[styles.key, styles.command]}
        >
          <Icon name="plus" size={28} />
        </Tappable>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, direction }) => ({
  display: { flexGrow: 1, justifyContent: 'center' },
  total: { fontSize: 44, lineHeight: direction === 'rtl' ? 74 : 56 },
  pad: { maxHeight: 320 },
  // Number pads run left to right in every language.
  row: { flexGrow: 1, flexDirection: direction === 'rtl' ? 'row-reverse' : 'row', gap: space[2] },
  digits: { flex: 3.2, gap: space[2] },
  commands: { flex: 1, gap: space[2] },
  key: {
    flex: 1,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.control,
  },
  digit: { borderWidth: 1, borderColor: colors.hairline, backgroundColor: colors.card },
  command: { backgroundColor: colors.chip },
  pressed: { backgroundColor: colors.chip },
}));
