import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOverlays } from '@/src/components/feedback/overlay';

const DOUBLE_TAP_MS = 300;

/**
 * Covers its parent for a moment whenever a sheet opens or closes. The second half of a double tap would
 * otherwise land on whatever has just come under the thumb, and here that saves a sale. Put it last.
 */
export function DoubleTapShield(): ReactElement | null {
  const sheets = useOverlays(({ shown }) => shown);
  const [settled, setSettled] = useState<typeof sheets | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setSettled(sheets), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [sheets]);

  return settled === sheets ? null : <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
