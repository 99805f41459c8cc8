import { useLayoutEffect, type ReactNode } from 'react';

import { useOverlays } from './overlay';

/**
 * While mounted, shows `children` in place of every screen, sheet and dialog, which keep their state.
 * `children` render once per open modal, and can only use the contexts above `UiProvider`.
 */
export function ScreenCover({ children }: { children: ReactNode }): null {
  const setCover = useOverlays((overlays) => overlays.setCover);
  useLayoutEffect(() => {
    setCover(children);
    return () => setCover(null);
  }, [children, setCover]);
  return null;
}
