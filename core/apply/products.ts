import { nameKey } from '../catalog';
import { later } from '../dates';
import { refuse } from '../errors';
import type { Category, Product } from '../records';
import type { WriteData } from '../writes';
import { editDeed, edited, firstStamp, loses } from './editing';
import type { Outcome, Step } from './step';

/** The category that a product really goes into: the survivor of a merge, or none if it was deleted. */
async function standingCategory(step: Step, id: string): Promise<string | null> {
  const categories = await step.books.list('categories');
  const named = categories.find((each) => each.id === id) ?? refuse('category_unknown');
  const category = categories.find((each) => each.id === named.mergedInto) ?? named;
  return category.deleted ? null : category.id;
}

export async function saveProduct(step: Step, data: WriteData<'product.save'>): Promise<Outcome> {
  const { context } = step;
  const existing = await step.books.find('products', data.id);
  if (loses(existing, context)) return { changes: {} };

  const { name, price, barcode, deleted } = data;
  const before: Product = existing ?? {
    ...firstStamp(data.id, context),
    name,
    price,
    barcode: null,
    cost: null,
    costAt: null,
    photoUrl: null,
    categoryId: null,
    trackStock: false,
    trackedSince: null,
    trackedUntil: null,
    stockQty: '0',
    reorderLevel: null,
    deleted: false,
  };
  const fields = step.premium
    ? { ...data, categoryId: data.categoryId && (await standingCategory(step, data.categoryId)) }
    : { name, price, barcode, deleted };
  const product = edited(before, fields, context);

  if (product.cost !== before.cost) {
    // A delivery received after this edit was made has the later word on the cost.
    if (before.costAt && before.costAt > product.savedAt) product.cost = before.cost;
    else product.costAt = later(before.costAt ?? '', context.at);
  }
  if (product.trackStock !== before.trackStock) {
    product.trackedSince = product.trackStock ? context.at : before.trackedSince;
    product.trackedUntil = product.trackStock ? null : context.at;
  }
  return { changes: { products: [product] }, deed: editDeed('product', existing, product) };
}

export async function saveCategory(
  { books, context }: Step,
  data: WriteData<'category.save'>,
): Promise<Outcome> {
  const categories = await books.list('categories');
  const existing = categories.find(({ id }) => id === data.id);
  if (loses(existing, context)) return { changes: {} };

  const isNew = !existing || existing.mergedInto !== null;
  const blank = { ...firstStamp(data.id, context), name: data.name, mergedInto: null, deleted: false };
  const category = edited<Category>(isNew ? blank : existing, data, context);
  const deed = editDeed('category', existing, category);

  if (category.deleted) {
    const products = (await books.productsIn(data.id)).map((product) => ({ ...product, categoryId: null }));
    return { changes: { categories: [category], products }, deed };
  }

  const key = nameKey(category.name);
  const twin = categories.find(
    (other) => other.id !== data.id && !other.deleted && nameKey(other.name) === key,
  );
  if (twin && !isNew) refuse('category_exists', { name: twin.name });
  return {
    changes: { categories: [twin ? { ...category, mergedInto: twin.id, deleted: true } : category] },
    deed,
  };
}
