import { Fragment, createContext, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

/** The content of each portal by id, in mounting order. */
type PortalStore = StoreApi<ReadonlyMap<string, ReactNode>>;

export const PortalContext = createContext<PortalStore | null>(null);

/** Renders the content of every `Portal` among `children` after them. */
export function PortalHost({ children }: { children: ReactNode }): ReactElement {
  const [store] = useState<PortalStore>(() => createStore<ReadonlyMap<string, ReactNode>>(() => new Map()));
  const portals = useStore(store);
  return (
    <PortalContext value={store}>
      {children}
      {[...portals].map(([id, content]) => (
        <Fragment key={id}>{content}</Fragment>
      ))}
    </PortalContext>
  );
}

interface PortalProps {
  id: string;
  store: PortalStore;
  children: ReactNode;
}

/** `children` see the contexts of the host, and receive new props one commit after their owner renders. */
export function Portal({ id, store, children }: PortalProps): null {
  useLayoutEffect(() => {
    store.setState((portals) => new Map(portals).set(id, children), true);
  }, [children, id, store]);

  useLayoutEffect(
    () => () => store.setState((portals) => new Map([...portals].filter(([key]) => key !== id)), true),
    [id, store],
  );

  return null;
}
