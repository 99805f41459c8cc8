import type { Write } from '@/core/writes';

export function hasSaleCosts(write: Write): boolean {
  return write.type === 'sale.create' && write.data.lines.some(({ unitCost }) => Boolean(unitCost));
}

/** The write stays valid: the server fills a missing `unitCost` from the product. */
export function omitSaleCosts(write: Write): Write {
  if (write.type !== 'sale.create') return write;
  const lines = write.data.lines.map(({ unitCost, ...line }) => line);
  return { ...write, data: { ...write.data, lines } };
}
