import { useId, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_BAR_FONT_SCALE, corner, size, space, themedStyles } from '@/src/theme';

import { FormScrollView, useKeyboardOverlap } from '../layout';
import { AppText, IconButton, Notice } from '../ui';
import { useConfirmDiscard } from './confirm';
import { Overlay } from './overlay';
import { MessageHost } from './ui-provider';
import { useSheetMotion } from './use-sheet-motion';

export interface SheetProps {
  /** May be left out by a caller that mounts the sheet only while it is open. */
  visible?: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string | null;
  /** For content that draws its own title. */
  titleHidden?: boolean;
  /** A sheet that opens over this one must be among these: iOS cannot present it from anywhere else. */
  children?: ReactNode;
  footer?: ReactNode;
  /** Why the footer's action failed. */
  error?: string | null;
  /** False for a body that scrolls itself. The sheet is then full height, with no margins. */
  scroll?: boolean;
  /** Asks before the user closes it. */
  dirty?: boolean;
}

export function Sheet({ visible = true, ...sheet }: SheetProps): ReactElement | null {
  return visible ? <OpenSheet {...sheet} /> : null;
}

function OpenSheet({
  onClose,
  title,
  subtitle,
  titleHidden,
  children,
  footer,
  error,
  scroll = true,
  dirty,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const id = useId();
  const insets = useSafeAreaInsets();
  const keyboard = useKeyboardOverlap();
  const confirmDiscard = useConfirmDiscard();

  function dismiss(): void {
    if (dirty) void confirmDiscard().then((confirmed) => confirmed && onClose());
    else onClose();
  }

  const { offset, grip } = useSheetMotion(dismiss);

  return (
    <Overlay id={id} label={title} onDismiss={dismiss}>
      <View
        testID="sheet-frame"
        onLayout={keyboard.onLayout}
        style={[styles.frame, { paddingTop: insets.top + space[6] }]}
      >
        <Animated.View
          testID="sheet"
          style={[
            styles.sheet,
            !scroll && styles.fill,
            { paddingBottom: Math.max(insets.bottom, keyboard.overlap), transform: [{ translateY: offset }] },
          ]}
        >
          <View {...grip}>
            <View style={styles.handle} />
            <View style={styles.header}>
              <View style={styles.words}>
                {!titleHidden && (
                  <AppText
                    role="heading"
                    variant="title"
                    numberOfLines={2}
                    maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                  >
                    {title}
                  </AppText>
                )}
                {subtitle ? (
                  <AppText variant="small" tone="soft" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                    {subtitle}
                  </AppText>
                ) : null}
              </View>
              <IconButton icon="close" tone="soft" label={t('common.close')} onPress={dismiss} />
            </View>
          </View>
          {scroll ? (
            <FormScrollView style={styles.hug} contentContainerStyle={styles.content}>
              {children}
            </FormScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer || error ? (
            <View style={styles.footer}>
              {error ? <Notice tone="bad" message={error} /> : null}
              {footer}
            </View>
          ) : null}
        </Animated.View>
      </View>
      <MessageHost id={id} />
    </Overlay>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.column,
    borderTopStartRadius: corner.card,
    borderTopEndRadius: corner.card,
    backgroundColor: colors.card,
  },
  fill: { flex: 1 },
  hug: { flexGrow: 0 },
  words: { flex: 1, paddingVertical: space[2] },
  handle: {
    width: space[10],
    height: space[1],
    alignSelf: 'center',
    marginTop: space[2],
    borderRadius: corner.pill,
    backgroundColor: colors.chip,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: size.margin,
    paddingEnd: space[2],
    paddingVertical: space[1],
  },
  content: { gap: space[4], paddingHorizontal: size.margin, paddingTop: space[1], paddingBottom: space[5] },
  footer: {
    gap: space[2],
    paddingHorizontal: size.margin,
    paddingVertical: space[3],
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
}));
