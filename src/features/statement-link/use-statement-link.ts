import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { problemOf } from '@/core/errors';
import type { Customer } from '@/core/records';
import { problemText } from '@/src/i18n';
import { useApi, useBooks } from '@/src/providers';

interface StatementLink {
  url: string | null;
  /** Why the last request failed, in the user's words. */
  error: string | null;
  /** Both need the server, and report a failure in `error`. */
  createLink: () => Promise<void>;
  revokeLink: () => Promise<void>;
}

export function useStatementLink({ id, statementUrl }: Customer): StatementLink {
  const { t } = useTranslation();
  const api = useApi();
  const books = useBooks();
  const [error, setError] = useState<string | null>(null);

  // `url` takes the server's response at once, since the pull that updates the record can lag or fail.
  const [url, setUrl] = useState(statementUrl);
  const [syncedUrl, setSyncedUrl] = useState(statementUrl);
  if (syncedUrl !== statementUrl) {
    setSyncedUrl(statementUrl);
    setUrl(statementUrl);
  }

  async function requestLink(method: 'POST' | 'DELETE'): Promise<void> {
    setError(null);
    try {
      const response = await api.call<{ url: string }>({ method, url: `/customers/${id}/link` });
      setUrl(method === 'POST' ? response.url : null);
      void books.sync();
    } catch (thrown) {
      const problem = problemOf(thrown);
      setError(problem.code === 'not_found' ? t('collect.link.notSynced') : problemText(problem));
    }
  }

  async function createLink(): Promise<void> {
    // The server knows a new customer only after the outbox is pushed.
    if (books.store.getState().markOf(id) === 'pending') await books.sync();
    await requestLink('POST');
  }

  return { url, error, createLink, revokeLink: () => requestLink('DELETE') };
}
