import { useCallback, useState } from 'react';

import { useServices } from '@/src/services';

/** The id of the record that a form will make. It stays the same until renewed, so a double tap saves once. */
export function useNewId(): [id: string, renew: () => void] {
  const { newId } = useServices();
  const [id, setId] = useState(() => newId());
  return [id, useCallback(() => setId(newId()), [newId])];
}
