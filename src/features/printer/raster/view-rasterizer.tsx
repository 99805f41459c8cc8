import { createRef, type ReactElement } from 'react';
import { Image, StyleSheet, View, type LayoutRectangle } from 'react-native';

import type { Pictures } from '@/src/data/pictures';
import type { Sharing } from '@/src/services/sharing';
import { slipInks } from '@/src/theme/paper';

import type { Rasterizer } from '../slip/stream-slip';
import { applyTimeout } from '../timers';
import { decodePng, sliceRows, type Bitmap } from './bitmap';
import { DOTS_PER_POINT } from './dots';
import { RasterLines } from './raster-lines';

interface RasterizerDependencies {
  sharing: Pick<Sharing, 'captureView'>;
  pictures: Pick<Pictures, 'uriOf'>;
  /** Mounts `element` outside the visible area, replacing the previous one. */
  renderOffscreen: (element: ReactElement | null) => void;
}

/** Creates content that calls `onReady` once it can be captured. */
type ContentFactory<T> = (onReady: (result: T) => void, onError: (error: unknown) => void) => ReactElement;

const LOGO_DOTS = { width: 256, height: 128 };
const RENDER_TIMEOUT_MS = 15_000;
/** A logo that is not on this phone yet continues to download, and appears on later slips. */
const LOGO_DOWNLOAD_TIMEOUT_MS = 2_000;

/** Rasterizes with the platform's text engine, which shapes and orders every script. Not reentrant. */
export function createViewRasterizer({
  sharing,
  pictures,
  renderOffscreen,
}: RasterizerDependencies): Rasterizer {
  let captureCount = 0;

  async function captureContent<T>(
    widthDots: number,
    createContent: ContentFactory<T>,
  ): Promise<[Bitmap, T]> {
    const viewRef = createRef<View>();
    // A new key forces a remount, so layout events fire even if the dimensions are unchanged.
    captureCount += 1;
    const ready = new Promise<T>((resolve, reject) => {
      renderOffscreen(
        <View
          key={captureCount}
          ref={viewRef}
          collapsable={false}
          style={[styles.surface, { width: widthDots / DOTS_PER_POINT }]}
        >
          {createContent(resolve, reject)}
        </View>,
      );
    });

    try {
      const result = await applyTimeout(ready, RENDER_TIMEOUT_MS);
      // Layout events can precede the mounting of the native views by a frame.
      await new Promise(requestAnimationFrame);
      if (!viewRef.current) throw new Error(`View was unmounted before capture: widthDots=${widthDots}`);
      return [decodePng(await sharing.captureView(viewRef.current, widthDots)), result];
    } finally {
      renderOffscreen(null);
    }
  }

  async function captureLogo(url: string): Promise<Bitmap | null> {
    const uri = await applyTimeout(pictures.uriOf(url), LOGO_DOWNLOAD_TIMEOUT_MS);
    if (!uri) return null;
    const [bitmap] = await captureContent(LOGO_DOTS.width, (onReady, onError) => (
      <Image
        source={{ uri }}
        resizeMode="contain"
        fadeDuration={0}
        style={styles.logo}
        onLoad={onReady}
        onError={onError}
      />
    ));
    return bitmap;
  }

  return {
    rasterizeLogo: (url) => captureLogo(url).catch(() => null),
    async rasterizeLines(lines, language, widthDots) {
      // A capture has a high fixed cost, so all lines share one and are separated afterwards.
      const [bitmap, layouts] = await captureContent<LayoutRectangle[]>(widthDots, (onReady) => (
        <RasterLines lines={lines} language={language} onMeasured={onReady} />
      ));
      return layouts.map(({ y, height }) =>
        sliceRows(bitmap, Math.round(y * DOTS_PER_POINT), Math.round((y + height) * DOTS_PER_POINT)),
      );
    },
  };
}

const styles = StyleSheet.create({
  surface: { position: 'absolute', backgroundColor: slipInks.ground },
  logo: { width: '100%', height: LOGO_DOTS.height / DOTS_PER_POINT },
});
