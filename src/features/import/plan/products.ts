import { barcodeKey, nameKey } from '@/core/catalog';
import { NO_MONEY, quantity, thousandths, type Decimal } from '@/core/decimal';
import { field } from '@/core/fields';
import type { Product } from '@/core/records';
import type { Intent } from '@/src/data/saving';

import { fold, wordSet } from '../table/cells';
import { OPTION_FIELDS, type Field } from '../table/fields';
import words from '../table/words.json';
import { differences, type Importer, type Shop } from './importer';
import { idFrom, type Identity } from './matching';
import type { RowReader } from './row-reader';

interface ProductValues extends Identity {
  price: Decimal | null;
  barcode: string | null;
  cost: Decimal | null;
  category: string | null;
  stock: Decimal | null;
  reorderLevel: Decimal | null;
}

const NO = wordSet(words.values.no);
const ONLY_VARIANT = wordSet(words.values.onlyVariant);
const VARIANT_MARK = ' - ';
const FIELD_OF: Record<string, Field> = { categoryId: 'category', trackStock: 'stock' };

const codeOf = ({ barcode }: { barcode: string | null }): string | null => barcode && barcodeKey(barcode);

/** `T-shirt - Green / M`. An option that the name already says is not said again. */
function variantName(title: string, options: readonly string[]): string {
  const spaced = (text: string): string => ` ${nameKey(text.replace(/[,/()]/g, ' '))} `;
  const kept: string[] = [];
  for (const option of options) {
    const isSaid = spaced([title, ...kept].join(' ')).includes(spaced(option));
    if (!isSaid && !ONLY_VARIANT.has(nameKey(option))) kept.push(option);
  }
  return title === '' || kept.length === 0 ? title : title + VARIANT_MARK + kept.join(' / ');
}

/**
 * A product here has one short category. Other apps list several, nest them, and tag them with their own ids:
 * `Clothing > Hoodies (7Y2QHF3CRRAJ3IYZKUQDAC5A), Sale` is `Hoodies`.
 */
function categoryIn(reader: RowReader, isList: boolean): string | null {
  const text = reader.text('category');
  const [first = ''] = isList ? text.split(', ') : [text];
  const name = (first.split(' > ').at(-1) ?? '').replace(/ \([A-Z\d]{20,}\)$/, '');
  return reader.checked('category', reader.ownId ? text : name);
}

function stockIn(reader: RowReader): Decimal | null {
  const tracked = reader.readValue('tracked');
  const isUntracked = reader.has('tracked') && (tracked === '' || tracked === '0' || NO.has(fold(tracked)));
  return isUntracked ? null : reader.readAmount('stock');
}

function productReader(listsCategories: boolean): (reader: RowReader) => ProductValues {
  const categoryOfTitle = new Map<string, string>();
  const rowOfBarcode = new Map<string, { row: number; name: string }>();
  let lastTitle = '';

  /** A scan must find one product, so a barcode stays with the first name that has it. */
  function barcodeIn(reader: RowReader, name: string): string | null {
    const barcode = reader.code('barcode');
    if (!barcode || reader.fault) return barcode;
    const first = rowOfBarcode.get(barcodeKey(barcode));
    if (!first) rowOfBarcode.set(barcodeKey(barcode), { row: reader.number, name });
    if (!first || nameKey(first.name) === nameKey(name) || reader.ownId) return barcode;
    reader.notes.push({ code: 'barcodeTaken', row: first.row });
    return null;
  }

  return (reader) => {
    const options = OPTION_FIELDS.map((option) => reader.readValue(option)).filter(Boolean);
    // A variant's row often leaves out what it shares with the product above it.
    lastTitle = reader.text('name') || (options.length > 0 ? lastTitle : '');
    const name = variantName(lastTitle, options);
    const price = reader.readAmount('price', field.money);
    const category = categoryIn(reader, listsCategories);
    if (category && (options.length > 0 || price === null)) categoryOfTitle.set(lastTitle, category);
    const barcode = barcodeIn(reader, name);
    return {
      name,
      code: codeOf({ barcode }),
      price,
      barcode,
      cost: reader.readAmount('cost', field.money),
      category:
        category ??
        categoryOfTitle.get(lastTitle) ??
        categoryOfTitle.get(name.split(VARIANT_MARK)[0] ?? '') ??
        null,
      stock: stockIn(reader),
      reorderLevel: reader.readAmount('reorderLevel', field.stockLevel),
    };
  };
}

export function productImporter(shop: Shop, categoryHeader = ''): Importer<ProductValues, Product> {
  const standing = shop.categories.all().filter(({ deleted }) => !deleted);
  const categoryIds = new Map(standing.map(({ id, name }) => [nameKey(name), id]));

  /** A new category is saved with the first row that names it. */
  function categoryIdOf(name: string, intents: Intent[]): string {
    const known = categoryIds.get(nameKey(name));
    if (known) return known;
    const id = shop.newId();
    categoryIds.set(nameKey(name), id);
    intents.push({ type: 'category.save', data: { id, name } });
    return id;
  }

  return {
    records: shop.products,
    codeOf,
    read: productReader(fold(categoryHeader).endsWith('s')),
    write({ reader, values, existing, id: newId }) {
      const { name, cost, category, stock, reorderLevel } = values;
      // Other apps export 0 for an unset price, so it does not overwrite a price that the shop has entered.
      const isUnsetPrice = values.price === NO_MONEY && !reader.ownId;
      const price = (isUnsetPrice ? null : values.price) ?? existing?.price ?? values.price;
      if (isUnsetPrice && !existing) reader.notes.push({ code: 'zeroPrice' });
      const intents: Intent[] = [];
      const preview = { intents, amount: price, detail: values.barcode };
      if (price === null) {
        reader.skip({ code: 'noPrice' });
        return { ...preview, changed: [] };
      }

      // Once a product is tracked, its stock comes from its movements and the file's value is stale.
      const startsTracking = stock !== null && !existing?.trackedSince;
      if (stock !== null && existing?.trackStock && stock !== existing.stockQty) {
        reader.notes.push({ code: 'stockKept', quantity: existing.stockQty });
      }

      const id = existing?.id ?? newId;
      const barcode = existing && codeOf(existing) === values.code ? null : values.barcode;
      const categoryId = category && categoryIdOf(category, intents);
      const edits = differences(
        { name, price, barcode, cost, categoryId, reorderLevel, trackStock: startsTracking || null },
        existing,
      );
      const changed = Object.keys(edits).map((key) => FIELD_OF[key] ?? (key as Field));
      if (changed.length > 0 || existing?.deleted) {
        intents.push({ type: 'product.save', data: { ...edits, id, name, price, deleted: false } });
      }

      const delta = startsTracking ? thousandths(stock) - thousandths(existing?.stockQty ?? '0') : 0n;
      if (delta !== 0n) {
        intents.push({
          type: 'stock.adjust',
          data: { id: idFrom('stock', id), productId: id, qtyDelta: quantity(delta) },
        });
      }
      return { ...preview, changed };
    },
  };
}
