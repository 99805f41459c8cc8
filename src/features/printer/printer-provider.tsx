import { createContext, use, useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBooks } from '@/src/providers';
import { useServices } from '@/src/services';

import { createPrinter, type Printer } from './printer';
import { createViewRasterizer } from './raster/view-rasterizer';

const PrinterContext = createContext<Printer | null>(null);

/** Owns the print queue and the offscreen views, so that a job continues when the user leaves its screen. */
export function PrinterProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const { pictures } = useBooks();
  const [offscreenElement, renderOffscreen] = useState<ReactElement | null>(null);
  const printer = useMemo(
    () =>
      createPrinter(services, createViewRasterizer({ sharing: services.sharing, pictures, renderOffscreen })),
    [services, pictures],
  );

  useEffect(() => {
    void printer.loadSettings();
    return printer.cancelJobs;
  }, [printer]);

  return (
    <PrinterContext value={printer}>
      {children}
      {offscreenElement && (
        <View aria-hidden style={styles.offscreen}>
          {offscreenElement}
        </View>
      )}
    </PrinterContext>
  );
}

export function usePrinter(): Printer {
  const printer = use(PrinterContext);
  if (!printer) throw new Error('usePrinter requires a PrinterProvider ancestor');
  return printer;
}

const styles = StyleSheet.create({ offscreen: { height: 0, overflow: 'hidden' } });
