import { PixelRatio } from 'react-native';

/** Never above the screen's pixel ratio, so a capture is not upscaled; 2 where possible, to keep it small. */
export const DOTS_PER_POINT = PixelRatio.get() >= 2 ? 2 : 1;
