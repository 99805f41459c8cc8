import type { Href } from 'expo-router';

import type { Fact } from '@/core/records';

/** The date lets a screen find its record without searching the archive. */
type Placed = Pick<Fact, 'id' | 'date'>;

export type FactParams = { id: string; date?: string; saved?: string };

export const documentRoute = ({ id, date }: Placed): Href => `/documents/${id}?date=${date}`;
export const returnRoute = ({ id, date }: Placed): Href => `/documents/${id}/return?date=${date}`;
export const paymentRoute = ({ id, date }: Placed): Href => `/payments/${id}?date=${date}`;
