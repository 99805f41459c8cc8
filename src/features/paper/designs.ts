import { FREE_DESIGN } from '@/core/premium';
import { paperInks, type PaperInks } from '@/src/theme/paper';

export type DesignId = keyof typeof paperInks;
export type Typeface = 'sans' | 'mono' | 'serif' | 'condensed' | 'grotesque' | 'arabic' | 'devanagari';

export interface Design {
  inks: PaperInks;
  /** For the shop's name and the title. Amounts are never set in it, since it may lack their symbol. */
  display: Typeface;
  body: Typeface;
}

export const DESIGNS: Record<DesignId, Design> = {
  classic: { inks: paperInks.classic, display: 'sans', body: 'sans' },
  market: { inks: paperInks.market, display: 'condensed', body: 'sans' },
  boutique: { inks: paperInks.boutique, display: 'serif', body: 'sans' },
  carbon: { inks: paperInks.carbon, display: 'mono', body: 'mono' },
  studio: { inks: paperInks.studio, display: 'grotesque', body: 'sans' },
};

export const DESIGN_IDS = Object.keys(DESIGNS) as DesignId[];

/** A shop keeps its choice through a lapse, and prints with the free design meanwhile. */
export function designInUse(chosen: string, isPremium: boolean): DesignId {
  return (isPremium && DESIGN_IDS.find((id) => id === chosen)) || FREE_DESIGN;
}

const SCRIPTS = [
  ['arabic', /[\u0600-\u06ff\u0750-\u077f\ufb50-\ufdff\ufe70-\ufefc]/],
  ['devanagari', /[\u0900-\u097f]/],
] as const;

/** The typefaces that a text needs beside a design's own. */
export function scriptsIn(text: string): Typeface[] {
  return SCRIPTS.flatMap(([typeface, letters]) => (letters.test(text) ? typeface : []));
}
