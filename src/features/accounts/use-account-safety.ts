import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { AccountSafety } from '@/core/account';
import { refuse } from '@/core/errors';
import type { Api } from '@/src/api/api';
import { useApi } from '@/src/providers';

async function fetchAccountSafety(api: Api): Promise<AccountSafety> {
  const safety = await api.call<AccountSafety>({ url: '/account' });
  // A captive portal can respond 200 with its own page.
  return Array.isArray(safety.phones) ? safety : refuse('unreachable');
}

/** The account's signed-in phones, and whether it has a password. Needs the server. */
export function useAccountSafety(): UseQueryResult<AccountSafety> {
  const api = useApi();
  return useQuery({ queryKey: ['account-safety'], queryFn: () => fetchAccountSafety(api) });
}
