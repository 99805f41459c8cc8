import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { WriteData, WriteType } from '@/core/writes';
import { useBooks } from '@/src/providers';

/**
 * What was typed into the refused write that the route's `correct` names. A save under the same record id
 * replaces that write. It is read once, because that save takes it off the list while the form still shows.
 */
export function useCorrection<T extends WriteType>(type: T): WriteData<T> | undefined {
  const { correct } = useLocalSearchParams<{ correct?: string }>();
  const { store } = useBooks();
  const [write] = useState(() => store.getState().refused.find((each) => each.write.id === correct)?.write);
  return write?.type === type ? (write.data as WriteData<T>) : undefined;
}
