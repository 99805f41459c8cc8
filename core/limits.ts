export const LIMITS = {
  linesPerDocument: 2_000,
  tendersPerSale: 20,
  /** Amounts and totals stay below ten to this power. */
  amountDigits: 13,
  nameLength: 200,
  noteLength: 2_000,
  documentNumber: 999_999_999,
  paymentTermDays: 3_650,
  writesPerPush: 500,
  bytesPerPush: 5 * 1024 * 1024,
  bytesPerPicture: 300 * 1024,
} as const;
