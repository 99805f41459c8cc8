import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSearch, type SearchText } from '@/src/hooks';
import { size, space } from '@/src/theme';

import { NoMatches, Sheet, type SheetProps } from '../feedback';
import { ItemList } from '../layout';
import { Icon, ListRow, type ListRowProps } from '../ui';
import { SearchBox } from './search-box';

interface PickerSheetProps<T> extends Pick<
  SheetProps,
  'visible' | 'title' | 'subtitle' | 'onClose' | 'footer' | 'children'
> {
  items: readonly T[];
  keyOf: (item: T) => string;
  rowOf: (item: T) => ListRowProps;
  /** Called after `onClose`. */
  onPick: (item: T) => void;
  selectedKey?: string | null;
  /** Leave out for a handful of items: the sheet is then short, with no search box. */
  searchText?: SearchText<T>;
  searchLabel?: string;
  /** Rows above the list, such as "Add Ada as a new customer". */
  header?: (query: string) => ReactNode;
  /** For when there are no items at all. */
  empty?: ReactElement;
}

export function PickerSheet<T extends object>({
  visible,
  title,
  subtitle,
  onClose,
  footer,
  children,
  rowOf,
  onPick,
  selectedKey,
  searchText,
  ...list
}: PickerSheetProps<T>): ReactElement {
  function renderRow(item: T): ReactElement {
    const tick = list.keyOf(item) === selectedKey && <Icon name="check-circle" tone="brand" />;
    return (
      <ListRow
        trailing={tick}
        {...rowOf(item)}
        onPress={() => {
          onClose();
          onPick(item);
        }}
      />
    );
  }

  return (
    <Sheet
      visible={visible}
      title={title}
      subtitle={subtitle}
      onClose={onClose}
      footer={footer}
      scroll={!searchText}
    >
      {searchText ? (
        <SearchableRows {...list} searchText={searchText} renderRow={renderRow} />
      ) : (
        <FewRows {...list} renderRow={renderRow} />
      )}
      {children}
    </Sheet>
  );
}

interface RowsProps<T> extends Pick<
  PickerSheetProps<T>,
  'items' | 'keyOf' | 'searchLabel' | 'header' | 'empty'
> {
  renderRow: (item: T) => ReactElement;
}

function FewRows<T>({ items, keyOf, header, empty, renderRow }: RowsProps<T>): ReactElement {
  return (
    <View style={styles.few}>
      {header?.('')}
      {items.length === 0 ? empty : items.map((item) => <View key={keyOf(item)}>{renderRow(item)}</View>)}
    </View>
  );
}

function SearchableRows<T extends object>({
  items,
  keyOf,
  searchText,
  searchLabel,
  header,
  empty,
  renderRow,
}: RowsProps<T> & { searchText: SearchText<T> }): ReactElement {
  const [query, setQuery] = useState('');
  const { matches } = useSearch(items, query, searchText);
  const top = header?.(query.trim());
  return (
    <>
      <View style={styles.search}>
        <SearchBox label={searchLabel} value={query} onChange={setQuery} />
      </View>
      <View style={styles.list}>
        <ItemList
          look="bare"
          items={matches}
          keyOf={keyOf}
          renderItem={renderRow}
          resetKey={query}
          header={top}
          empty={items.length === 0 ? empty : <NoMatches />}
        />
      </View>
    </>
  );
}

// A row has its own padding; these bring its text into line with the sheet's margin.
const styles = StyleSheet.create({
  few: { marginHorizontal: -space[4] },
  search: { paddingHorizontal: size.margin, paddingBottom: space[2] },
  list: { flex: 1, paddingHorizontal: size.margin - space[4] },
});
