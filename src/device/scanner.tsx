import { type BarcodeSettings, Camera, CameraView } from 'expo-camera';
import { type ReactElement, useEffect, useRef } from 'react';

import type { Scanner, ScannerViewProps } from '@/src/services/scanner';

const SETTINGS: BarcodeSettings = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'code39', 'itf14'],
};

/**
 * A code has left the view after this many ticks with no sighting. Ticks are counted rather than time, so
 * that a stall on a slow phone does not ring up an item twice.
 */
const TICKS_UNTIL_GONE = 6;
const TICK_MS = 250;

function ScannerView({ onCode, onFailure, paused, torch, style }: ScannerViewProps): ReactElement {
  const ticksLeft = useRef(new Map<string, number>());
  // The camera may keep calling the first handler that it was given.
  const latest = useRef({ onCode, paused });
  useEffect(() => {
    latest.current = { onCode, paused };
  });

  useEffect(() => {
    const timer = setInterval(() => {
      for (const [code, left] of ticksLeft.current) {
        if (left > 1) ticksLeft.current.set(code, left - 1);
        else ticksLeft.current.delete(code);
      }
    }, TICK_MS);
    return () => clearInterval(timer);
  }, []);

  function sighted({ data: code }: { data: string }): void {
    const isNew = !ticksLeft.current.has(code);
    if (isNew && latest.current.paused) return;
    ticksLeft.current.set(code, TICKS_UNTIL_GONE);
    if (isNew) latest.current.onCode(code);
  }

  return (
    <CameraView
      style={style}
      facing="back"
      enableTorch={torch}
      barcodeScannerSettings={SETTINGS}
      onBarcodeScanned={sighted}
      onMountError={() => onFailure()}
    />
  );
}

export const scanner: Scanner = {
  permission: {
    async state() {
      const { granted, canAskAgain } = await Camera.getCameraPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'unasked' : 'denied';
    },
    request: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  },
  View: ScannerView,
};
