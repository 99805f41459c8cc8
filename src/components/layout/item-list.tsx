import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import { memo, useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { corner, size, space, themedStyles } from '@/src/theme';

import { Divider } from '../ui';
import { SCROLLING } from './scrolling';
import { usePagedItems } from './use-paged-items';

interface ItemListProps<T> extends Pick<
  FlashListProps<T>,
  'onEndReached' | 'getItemType' | 'onRefresh' | 'refreshing' | 'testID'
> {
  items: readonly T[];
  keyOf: (item: T, index: number) => string;
  /** Rows are recycled: they must keep no state of their own. */
  renderItem: (item: T, index: number) => ReactElement | null;
  /** `card`: rows on one card. `spaced`: tiles or cards with gaps. `bare`: edge to edge. */
  look?: 'card' | 'spaced' | 'bare';
  columns?: number;
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactElement | null;
  /** The list goes back to its top when this changes: give it the search text and filters. */
  resetKey?: string;
}

export function ItemList<T>({
  items,
  keyOf,
  renderItem,
  columns = 1,
  look = columns > 1 ? 'spaced' : 'card',
  header,
  footer,
  empty,
  resetKey,
  onEndReached,
  ...rest
}: ItemListProps<T>): ReactElement {
  const styles = useStyles();
  const list = useRef<FlashListRef<T>>(null);
  const aligned = look === 'spaced' && styles.besideCells;
  const { pagedItems, hasNextPage, addPage } = usePagedItems(items, resetKey);
  const lastIndex = pagedItems.length - 1;

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);

  const renderCell = useCallback(
    ({ item, index }: ListRenderItemInfo<T>) => {
      // FlashList keeps the indexes of an interrupted transition, and these can be past the end of `data`.
      if (item === undefined) return null;
      return (
        <Cell item={item} index={index} isLast={index === lastIndex} look={look} renderItem={renderItem} />
      );
    },
    [lastIndex, look, renderItem],
  );

  return (
    <FlashList
      {...SCROLLING}
      {...rest}
      ref={list}
      data={pagedItems}
      // FlashList does not render a cell again when only its index changes.
      extraData={pagedItems}
      keyExtractor={keyOf}
      renderItem={renderCell}
      numColumns={columns}
      // Anchoring would hide a new first row, and jump when a list is sorted again.
      maintainVisibleContentPosition={UNANCHORED}
      onEndReached={hasNextPage ? addPage : onEndReached}
      onEndReachedThreshold={NEXT_PAGE_THRESHOLD}
      drawDistance={DRAWN_AHEAD}
      contentContainerStyle={look === 'bare' ? undefined : styles[look]}
      ListHeaderComponent={
        header ? <View style={[look !== 'bare' && styles.header, aligned]}>{header}</View> : null
      }
      ListFooterComponent={<View style={[styles.footer, aligned]}>{footer}</View>}
      ListEmptyComponent={empty}
    />
  );
}

interface CellProps<T> extends Pick<ItemListProps<T>, 'look' | 'renderItem'> {
  item: T;
  index: number;
  isLast: boolean;
}

function CellContent<T>({ item, index, isLast, look, renderItem }: CellProps<T>): ReactElement | null {
  const styles = useStyles();
  if (look === 'bare') return renderItem(item, index);
  if (look === 'spaced') return <View style={styles.cell}>{renderItem(item, index)}</View>;
  return (
    <View style={[styles.slice, index === 0 && styles.firstSlice, isLast && styles.lastSlice]}>
      {index > 0 && <Divider inset />}
      {renderItem(item, index)}
    </View>
  );
}

/** Compares `item` by its fields, because each history query returns new objects for unchanged records. */
const Cell = memo(
  CellContent,
  ({ item: previousItem, ...previous }, { item, ...next }) =>
    shallow(previous, next) && shallow(previousItem, item),
) as typeof CellContent;

/** In list heights from the end. It is far enough that a fast fling does not stop at the end of a page. */
const NEXT_PAGE_THRESHOLD = 3;
const UNANCHORED = { disabled: true };
/** Every search redraws these unseen rows too. */
const DRAWN_AHEAD = 150;
const HALF_GAP = space[3] / 2;

const useStyles = themedStyles(({ colors }) => ({
  card: { paddingHorizontal: size.margin, paddingTop: space[1] },
  spaced: { paddingHorizontal: size.margin - HALF_GAP, paddingTop: space[1] },
  cell: { flexGrow: 1, paddingHorizontal: HALF_GAP, paddingBottom: space[3] },
  besideCells: { paddingHorizontal: HALF_GAP },
  header: { gap: space[4], paddingBottom: space[4] },
  footer: { gap: space[4], paddingVertical: space[3] },
  slice: {
    borderStartWidth: 1,
    borderEndWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  firstSlice: {
    overflow: 'hidden',
    borderTopWidth: 1,
    borderTopStartRadius: corner.card,
    borderTopEndRadius: corner.card,
  },
  lastSlice: {
    overflow: 'hidden',
    borderBottomWidth: 1,
    borderBottomStartRadius: corner.card,
    borderBottomEndRadius: corner.card,
  },
}));
