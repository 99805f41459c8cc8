import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useBooks } from '@/src/providers';

/** What an `Image` can show for a `logoUrl` or `photoUrl`. Null while the picture is not on this phone. */
export function usePictureUri(url: string | null | undefined): string | null {
  const { pictures, store } = useBooks();
  const { data, refetch } = useQuery({
    queryKey: ['picture', url],
    queryFn: url ? () => pictures.uriOf(url).catch(() => null) : skipToken,
    staleTime: ({ state }) => (state.data ? Infinity : 0),
  });

  // A record can arrive before the phone that made it has uploaded its picture.
  useEffect(() => {
    if (data !== null) return undefined;
    return store.subscribe(({ sync }, before) => {
      if (before.sync.busy && !sync.busy && !sync.trouble) void refetch({ cancelRefetch: false });
    });
  }, [data, refetch, store]);

  return data ?? null;
}
