import { useEffect, useState } from 'react';

import { problemOf, type Problem } from '@/core/errors';
import { useLatest } from '@/src/providers';
import type { NearbyDevice } from '@/src/services/printer-link';

import { usePrinter } from './printer-provider';

interface Pairing {
  /** In order of discovery. */
  devices: NearbyDevice[];
  isScanning: boolean;
  connectingDevice: NearbyDevice | null;
  failure: Problem | null;
  restartScan: () => void;
  selectDevice: (device: NearbyDevice) => void;
}

/** Scans on mount. `onPaired` is not called after unmounting. */
export function usePairing(onPaired: () => void): Pairing {
  const printer = usePrinter();
  const notifyPaired = useLatest(onPaired);
  const [devices, setDevices] = useState<NearbyDevice[]>([]);
  const [isScanning, setScanning] = useState(true);
  const [connectingDevice, setConnectingDevice] = useState<NearbyDevice | null>(null);
  const [failure, setFailure] = useState<Problem | null>(null);

  useEffect(() => {
    if (!isScanning) return undefined;
    const controller = new AbortController();
    printer
      .scanDevices((device) => setDevices((found) => [...found, device]), controller.signal)
      .catch((error: unknown) => setFailure(problemOf(error)))
      .finally(() => {
        if (!controller.signal.aborted) setScanning(false);
      });
    return () => controller.abort();
  }, [isScanning, printer]);

  useEffect(() => {
    if (!connectingDevice) return undefined;
    let isCurrent = true;
    printer
      .pairDevice(connectingDevice)
      .then(() => {
        if (isCurrent) notifyPaired();
      })
      .catch((error: unknown) => setFailure(problemOf(error)))
      .finally(() => setConnectingDevice(null));
    return () => {
      isCurrent = false;
    };
  }, [connectingDevice, notifyPaired, printer]);

  return {
    devices,
    isScanning,
    connectingDevice,
    failure,
    restartScan() {
      setDevices([]);
      setFailure(null);
      setScanning(true);
    },
    selectDevice(device) {
      setFailure(null);
      // Android connects unreliably during a scan.
      setScanning(false);
      setConnectingDevice(device);
    },
  };
}
