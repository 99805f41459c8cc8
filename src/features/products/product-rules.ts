import { field } from '@/core/fields';
import { rule, type RuledForm } from '@/src/components/forms';

export const REQUIRED_PRODUCT_RULES = {
  name: rule.text(field.name),
  price: rule.decimal('money', field.money),
};

export const PRODUCT_RULES = {
  ...REQUIRED_PRODUCT_RULES,
  barcode: rule.optional(rule.text(field.shortText)),
  cost: rule.optional(rule.decimal('money', field.money)),
  categoryId: rule.choice<string | null>(null),
  photoUrl: rule.choice<string | null>(null),
  trackStock: rule.flag,
  openingCount: rule.optional(rule.decimal('quantity', field.stockLevel)),
  reorderLevel: rule.optional(rule.decimal('quantity', field.stockLevel)),
};

export type ProductFormState = RuledForm<typeof PRODUCT_RULES>;
