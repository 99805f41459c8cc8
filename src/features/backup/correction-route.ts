import type { RefusedWrite, Tables } from '@/src/data/state';

/** The form that reopens a refused write, if an edit could get it accepted. Each reads it with `useCorrection`. */
export function correctionRoute(
  { write, refusal }: RefusedWrite,
  tables: Pick<Tables, 'customers' | 'products'>,
): string | null {
  const { type, data } = write;
  const isDeletion = 'deleted' in data && data.deleted;
  if (isDeletion || refusal.code === 'id_taken' || refusal.code === 'not_allowed') return null;

  const query = `?correct=${write.id}`;
  const editor = (table: keyof typeof tables): string =>
    `/${table}/edit${query}${tables[table].get(data.id) ? `&id=${data.id}` : ''}`;

  switch (type) {
    case 'sale.create':
      return `/sell${query}`;
    case 'payment.create':
      return `/pay${query}`;
    case 'return.create':
      return `/documents/${data.refDocId}/return${query}`;
    case 'business.save':
      return `/settings${query}`;
    case 'customer.save':
      return editor('customers');
    case 'product.save':
      return editor('products');
    case 'category.save':
      return `/categories${query}`;
    case 'stock.receive':
      return `/inventory/receive${query}`;
    case 'stock.adjust':
      return tables.products.get(data.productId) ? `/inventory/${data.productId}${query}` : null;
    default:
      return null;
  }
}
