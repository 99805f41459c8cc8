export interface RevisionSource {
  /** Null while nobody is looking. */
  revision(): number | null;
  subscribe(listener: () => void): () => void;
}

export type Outcome<T> = { data: T; error: null } | { error: Error };

/**
 * Asks now and after each change, until the returned function is called. One question is out at a time, so
 * a slow one is neither piled up nor starved while a restore changes the books many times a second.
 */
export function watchHistory<T>(
  source: RevisionSource,
  ask: () => Promise<T>,
  show: (outcome: Outcome<T>) => void,
): () => void {
  let askedAt: number | null = null;
  let isAsking = false;
  let isStopped = false;

  async function outcomeOfAsking(): Promise<Outcome<T>> {
    try {
      return { data: await ask(), error: null };
    } catch (error) {
      return { error: error as Error };
    }
  }

  async function refresh(): Promise<void> {
    const revision = source.revision();
    if (isAsking || revision === null || revision === askedAt) return;
    askedAt = revision;
    isAsking = true;
    const outcome = await outcomeOfAsking();
    isAsking = false;
    if (isStopped) return;
    show(outcome);
    void refresh();
  }

  const unsubscribe = source.subscribe(() => void refresh());
  void refresh();
  return () => {
    isStopped = true;
    unsubscribe();
  };
}
