import { useCallback, useState } from 'react';

import { useBooks } from './books';

/** The id of the record that a form will make. It stays the same until renewed, so a double tap saves once. */
export function useNewId(): [id: string, renew: () => void] {
  const { newId } = useBooks();
  const [id, setId] = useState(() => newId());
  return [id, useCallback(() => setId(newId()), [newId])];
}
