import { useWindowDimensions } from 'react-native';

import { size } from '@/src/theme';

/** True where there is room for two panes. */
export function useWideScreen(): boolean {
  return useWindowDimensions().width >= size.twoPanes;
}
