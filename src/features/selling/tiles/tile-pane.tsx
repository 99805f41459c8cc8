import { router } from 'expo-router';
import { memo, useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Decimal } from '@/core/decimal';
import type { Product } from '@/core/records';
import { BlankState } from '@/src/components/feedback';
import { SearchBox } from '@/src/components/forms';
import { Column, ItemList, Row } from '@/src/components/layout';
import { Button, IconButton } from '@/src/components/ui';
import { CategoryChips } from '@/src/features/categories/category-chips';
import {
  findProductsByBarcode,
  getProductSearchText,
  parseProductQuery,
} from '@/src/features/products/product-search';
import { useLargeText, useSearch } from '@/src/hooks';
import { useFormat } from '@/src/i18n';
import { useBooksState, useLatest } from '@/src/providers';
import { useServices } from '@/src/services';
import { size, space } from '@/src/theme';

import type { Bill } from '../cart/bill';
import {
  addProduct,
  converted,
  entryOfLine,
  lineOfProduct,
  setQuantity,
  type Cart,
  type CartLine,
  type ChangeCart,
} from '../cart/cart';
import { EditLineSheet } from '../lines/edit-line-sheet';
import { NewLineSheet, type NewLine } from '../lines/new-line-sheet';
import { ManualLineList } from './manual-line-list';
import { ProductTile } from './product-tile';
import { SaleScanner } from './sale-scanner';
import { applyTileOrder, type TileOrder } from './tile-order';

interface TilePaneProps {
  cart: Cart;
  bill: Bill;
  change: ChangeCart;
  order: TileOrder;
}

const keyOf = ({ id }: Product): string => id;

/** Adds lines to `cart` from tiles, search, the scanner or manual entry. */
export const TilePane = memo(function TilePane({ cart, bill, change, order }: TilePaneProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { phone } = useServices();
  const columnCount = useLargeText() ? 1 : 2;
  const table = useBooksState(({ products }) => products);
  const [typed, setTyped] = useState('');
  const [categoryId, setCategoryId] = useState<string | null>(null);
  const [isScanning, setScanning] = useState(false);
  const [newLine, setNewLine] = useState<NewLine | null>(null);
  const [edited, setEdited] = useState<CartLine | null>(null);

  const query = typed.trim();
  // A search looks through every category.
  const filter = query ? null : categoryId;
  const products = useMemo(() => applyTileOrder(table, order), [table, order]);
  const shown = useMemo(
    () => (filter ? products.filter((product) => product.categoryId === filter) : products),
    [products, filter],
  );
  const { matches } = useSearch(shown, query, getProductSearchText);

  const addToCart = useLatest((product: Product) => {
    phone.haptic('tick');
    change((now) => addProduct(now, product));
  });
  const updateQuantity = useLatest((line: CartLine, qty: Decimal) =>
    change((now) => setQuantity(now, line.key, qty)),
  );
  const renderTile = useCallback(
    (product: Product) => {
      const line = lineOfProduct(cart, product.id);
      const price = line ? entryOfLine(line, cart.foreign).unitPrice : converted(product.price, cart.foreign);
      const handlers = { onAdd: addToCart, onQuantity: updateQuantity, onEdit: setEdited };
      return (
        <ProductTile product={product} line={line} price={format.money(price, bill.currency)} {...handlers} />
      );
    },
    [cart, bill.currency, format, addToCart, updateQuantity],
  );

  const typeItem = (): void => setNewLine(parseProductQuery(query));

  /** A handheld scanner types its code here, and then Enter. */
  function addByCode(code: string): void {
    const [product, another] = findProductsByBarcode(products, code);
    if (!product || another) return;
    addToCart(product);
    setTyped('');
  }

  const showsManualLines = products.length === 0 && cart.lines.length > 0 && query === '';
  const empty = query ? (
    <BlankState
      icon="magnify"
      title={t('common.noMatches.title')}
      action={{ label: t('selling.empty.addNamed', { name: query }), icon: 'plus', onPress: typeItem }}
    />
  ) : (
    <BlankState
      icon="basket-outline"
      title={filter ? t('selling.empty.category') : t('selling.empty.title')}
      message={t('selling.empty.message')}
      action={{ label: t('selling.line.add'), icon: 'pencil-plus-outline', onPress: typeItem }}
    >
      {cart.lines.length === 0 && (
        <Button
          variant="quiet"
          icon="dialpad"
          label={t('selling.quick.title')}
          onPress={() => router.replace(cart.customerId ? `/quick?customerId=${cart.customerId}` : '/quick')}
        />
      )}
    </BlankState>
  );

  return (
    <View style={styles.fill}>
      <Column gap={1} style={styles.tools}>
        <Row gap={2}>
          <View style={styles.fill}>
            <SearchBox
              label={t('selling.search')}
              placeholder={t('common.search')}
              value={typed}
              onChange={setTyped}
              onSubmitEditing={addByCode}
              action={
                <IconButton
                  icon="barcode-scan"
                  tone="brand"
                  label={t('scanner.scan')}
                  onPress={() => setScanning(true)}
                />
              }
            />
          </View>
          {products.length > 0 && (
            <IconButton
              variant="tinted"
              icon="pencil-plus-outline"
              label={t('selling.line.add')}
              onPress={typeItem}
            />
          )}
        </Row>
        {query === '' && <CategoryChips value={categoryId} onChange={setCategoryId} />}
      </Column>
      <View style={styles.fill}>
        {showsManualLines ? (
          <ManualLineList cart={cart} onEdit={setEdited} onAdd={typeItem} />
        ) : (
          <ItemList
            items={matches}
            look="spaced"
            columns={columnCount}
            keyOf={keyOf}
            renderItem={renderTile}
            resetKey={`${filter} ${query}`}
            empty={empty}
          />
        )}
      </View>
      {isScanning && (
        <SaleScanner
          cart={cart}
          bill={bill}
          change={change}
          products={products}
          onClose={() => setScanning(false)}
        />
      )}
      {newLine && (
        <NewLineSheet
          start={newLine}
          cart={cart}
          change={change}
          onAdded={() => setTyped('')}
          onClose={() => setNewLine(null)}
        />
      )}
      {edited && <EditLineSheet line={edited} cart={cart} change={change} onClose={() => setEdited(null)} />}
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  tools: { paddingHorizontal: size.margin, paddingBottom: space[2] },
});
