import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';

import { corner, lift, size, space, themedStyles } from '@/src/theme';

import { Notice } from '../ui';
import { FormScrollView } from './form-scroll-view';
import { PageHeader, type PageHeaderProps } from './page-header';
import { useKeyboardOverlap } from './use-keyboard-overlap';

interface PageProps extends PageHeaderProps {
  children?: ReactNode;
  /** Stays under the header: a search box, filters. */
  pinned?: ReactNode;
  /** False for a body that scrolls itself, such as an `ItemList`. It then has no margins. */
  scroll?: boolean;
  /** The screen's main actions, on the floating bar. */
  footer?: ReactNode;
  /** At the bottom like `footer`, for a bar that draws its own ground. */
  dock?: ReactNode;
  /** Why the main action failed, shown just above it. */
  error?: string | null;
  /** Uses a tablet's whole width in place of one centred column. */
  wide?: boolean;
}

/** Lets whatever wraps a screen put a notice under that screen's header. */
export const PageBannerContext = createContext<ReactNode>(null);

const ABOVE_TAB_BAR: Edge[] = ['top', 'left', 'right'];

export function Page({
  children,
  pinned,
  scroll = true,
  footer,
  dock,
  error,
  wide,
  ...header
}: PageProps): ReactElement {
  const styles = useStyles();
  const banner = useContext(PageBannerContext);
  const keyboard = useKeyboardOverlap();
  const column = wide ? null : styles.column;

  return (
    <SafeAreaView role="main" edges={header.tab ? ABOVE_TAB_BAR : undefined} style={styles.page}>
      <View
        testID="page-frame"
        onLayout={keyboard.onLayout}
        style={[styles.fill, { paddingBottom: keyboard.overlap }]}
      >
        <View style={column}>
          <PageHeader {...header} />
          {banner ? <View style={styles.pinned}>{banner}</View> : null}
          {pinned ? <View style={styles.pinned}>{pinned}</View> : null}
        </View>
        {scroll ? (
          <FormScrollView style={styles.fill} contentContainerStyle={[styles.content, column]}>
            {children}
          </FormScrollView>
        ) : (
          <View style={[styles.fill, column]}>{children}</View>
        )}
        {error || dock || footer ? (
          <View style={[styles.bottom, styles.column]}>
            {error ? <Notice tone="bad" message={error} /> : null}
            {dock}
            {footer ? <View style={styles.bar}>{footer}</View> : null}
          </View>
        ) : null}
      </View>
    </SafeAreaView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  pinned: { gap: space[2], paddingHorizontal: size.margin, paddingBottom: space[2] },
  content: {
    flexGrow: 1,
    gap: space[4],
    paddingHorizontal: size.margin,
    paddingTop: space[1],
    paddingBottom: space[6],
  },
  bottom: { gap: space[2], paddingHorizontal: space[3], paddingBottom: space[3] },
  bar: {
    gap: space[2],
    padding: space[2],
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    ...lift.floating,
  },
}));
