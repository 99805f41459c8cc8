import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { size, space, themedStyles, type Mood, type Tone } from '@/src/theme';

import { AmountText } from './amount-text';
import { AppText } from './app-text';
import { Icon, IconDisc, type IconName } from './icon';
import { SplitRow } from './split-row';
import { Tappable } from './tappable';
import { getMaxFontScale } from './text-width';

export interface ListRowProps {
  title: string;
  titleTone?: Tone;
  subtitle?: string | null;
  leading?: ReactNode;
  /** Under the subtitle. */
  badges?: ReactNode;
  amount?: string;
  /** The word under the amount. */
  caption?: string;
  /** A second, smaller figure under the amount. Unlike `caption`, it shrinks and never breaks. */
  subAmount?: string;
  /** Of the amount and its word. */
  tone?: Tone;
  captionTone?: Tone;
  struck?: boolean;
  /** Decoration at the end, such as a chevron. */
  trailing?: ReactNode;
  /** A control of its own, placed beside the row so that buttons never nest. */
  action?: ReactNode;
  /** Makes the row a checkbox. */
  checked?: boolean;
  disabled?: boolean;
  onPress?: () => void;
  testID?: string;
}

export function ListRow({
  title,
  titleTone,
  subtitle,
  leading,
  badges,
  amount,
  caption,
  subAmount,
  tone,
  captionTone = tone ?? 'soft',
  struck,
  trailing,
  action,
  checked,
  disabled,
  onPress,
  testID,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const isCheckbox = checked !== undefined;
  const look = [styles.row, action ? styles.besideAction : null];

  const figures = (amount || caption) && (
    <>
      {amount ? (
        <AmountText tone={tone} struck={struck}>
          {amount}
        </AmountText>
      ) : null}
      {subAmount ? (
        <AmountText variant="caption" tone={captionTone}>
          {subAmount}
        </AmountText>
      ) : null}
      {caption ? (
        <AppText variant="caption" tone={captionTone} align="end">
          {caption}
        </AppText>
      ) : null}
    </>
  );

  const content = (
    <>
      {leading}
      <SplitRow texts={{ strong: title, small: subtitle }} value={figures} style={styles.body}>
        <AppText variant="strong" tone={titleTone} numberOfLines={3}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="small"
            tone="soft"
            numberOfLines={3}
            maxFontSizeMultiplier={getMaxFontScale(subtitle, 'small')}
          >
            {subtitle}
          </AppText>
        ) : null}
        {badges ? <View style={styles.badges}>{badges}</View> : null}
      </SplitRow>
      {trailing}
      {isCheckbox && (
        <Icon
          name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={24}
          tone={checked ? 'brand' : 'soft'}
        />
      )}
    </>
  );

  const row = onPress ? (
    <Tappable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      testID={testID}
      style={look}
      pressedStyle={styles.pressed}
    >
      {content}
    </Tappable>
  ) : (
    <View testID={testID} style={look}>
      {content}
    </View>
  );

  return action ? (
    <View style={styles.withAction}>
      {row}
      {action}
    </View>
  ) : (
    row
  );
}

interface MenuRowProps {
  icon: IconName;
  title: string;
  subtitle?: string | null;
  badge?: ReactNode;
  tone?: Mood;
  onPress: () => void;
}

export function MenuRow({ icon, badge, tone, ...row }: MenuRowProps): ReactElement {
  return (
    <ListRow
      {...row}
      titleTone={tone === 'bad' ? tone : undefined}
      leading={<IconDisc name={icon} size={36} tone={tone} />}
      trailing={
        <>
          {badge}
          <Icon name="chevron-right" size={20} tone="soft" />
        </>
      }
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[3],
    paddingHorizontal: space[4],
    paddingVertical: space[3],
  },
  pressed: { backgroundColor: colors.field },
  body: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space[1] },
  withAction: { flexDirection: 'row', alignItems: 'center', paddingEnd: space[2] },
  besideAction: { flex: 1, paddingEnd: space[2] },
}));
