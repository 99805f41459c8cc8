import { createContext } from 'react';
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import { TEXT_ALIGN } from '@/src/theme';
import type { PaperInks } from '@/src/theme/paper';

import { DESIGNS, type Design, type DesignId } from '../designs';

type Box =
  | 'masthead'
  | 'shop'
  | 'logo'
  | 'shopWords'
  | 'titleBlock'
  | 'about'
  | 'headline'
  | 'tableHead'
  | 'row'
  | 'evenRow'
  | 'rowEnd'
  | 'total'
  | 'final'
  | 'footer';
type Words =
  | 'shopName'
  | 'shopLine'
  | 'title'
  | 'number'
  | 'label'
  | 'columnLabel'
  | 'finalLabel'
  | 'finalValue'
  | 'footerLine';
type Parts = Partial<Record<Box, ViewStyle> & Record<Words, TextStyle>>;

export const PAPER_MARGIN = 18;

const centred = { textAlign: 'center' } as const;

const shared = ({ accent, mark, quiet, rule }: PaperInks): Required<Parts> => ({
  masthead: { gap: 14 },
  shop: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  logo: { flexShrink: 0 },
  shopWords: { flexGrow: 1, flexShrink: 1 },
  shopName: { fontSize: 18 },
  shopLine: { color: quiet, fontSize: 12 },
  titleBlock: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  title: { fontSize: 22, color: accent },
  number: { color: mark },
  about: { gap: 10 },
  headline: { display: 'none' },
  label: { fontSize: 11, color: quiet, textTransform: 'uppercase', letterSpacing: 0.8 },
  tableHead: { flexDirection: 'row', justifyContent: 'space-between', gap: 12, paddingVertical: 6 },
  columnLabel: { flexShrink: 1 },
  row: { flexDirection: 'row' },
  evenRow: {},
  rowEnd: { maxWidth: '50%', paddingVertical: 8 },
  total: { paddingVertical: 3 },
  final: { marginVertical: 6, paddingVertical: 10 },
  finalLabel: { color: accent },
  finalValue: { color: accent },
  footer: { paddingTop: 12, borderTopWidth: 1, borderColor: rule },
  footerLine: { ...centred, color: quiet },
});

/** The same five layouts as the PDF's, for a page as narrow as a phone. */
const LAYOUTS: Record<DesignId, (inks: PaperInks) => Parts> = {
  classic: ({ accent, rule, tint }) => ({
    titleBlock: { paddingTop: 12, borderTopWidth: 2, borderColor: accent },
    tableHead: { borderBottomWidth: 1, borderColor: rule },
    row: { borderBottomWidth: 1, borderColor: rule },
    final: { marginHorizontal: -8, paddingHorizontal: 8, borderRadius: 8, backgroundColor: tint },
  }),
  market: ({ accent, onAccent, ground, mark, text, tint }) => ({
    masthead: {
      marginTop: -PAPER_MARGIN,
      marginHorizontal: -PAPER_MARGIN,
      padding: PAPER_MARGIN,
      borderBottomWidth: 6,
      borderColor: mark,
      backgroundColor: accent,
    },
    logo: { padding: 4, borderRadius: 6, backgroundColor: ground },
    shopName: { fontSize: 22, color: onAccent },
    shopLine: { color: onAccent },
    title: { fontSize: 28, color: onAccent, textTransform: 'uppercase' },
    headline: { display: 'flex', paddingStart: 12, borderStartWidth: 4, borderColor: mark },
    tableHead: { paddingHorizontal: 8, backgroundColor: accent },
    columnLabel: { color: onAccent },
    row: { paddingHorizontal: 8 },
    evenRow: { backgroundColor: tint },
    total: { paddingHorizontal: 8 },
    final: { backgroundColor: accent },
    finalLabel: { color: onAccent },
    finalValue: { color: mark },
    footer: { padding: 12, borderTopWidth: 0, backgroundColor: tint },
    footerLine: { color: text },
  }),
  boutique: ({ accent, rule }) => ({
    shop: { flexDirection: 'column', alignItems: 'center', gap: 8 },
    shopWords: { alignSelf: 'stretch' },
    shopName: { ...centred, fontSize: 24, color: accent },
    shopLine: centred,
    titleBlock: {
      flexDirection: 'column',
      flexWrap: 'nowrap',
      alignItems: 'center',
      paddingVertical: 10,
      borderTopWidth: 2,
      borderBottomWidth: 1,
      borderColor: accent,
    },
    title: { ...centred, fontSize: 16, textTransform: 'uppercase', letterSpacing: 4 },
    number: { fontSize: 12 },
    tableHead: { borderBottomWidth: 1, borderColor: accent },
    columnLabel: { color: accent },
    row: { paddingVertical: 2, borderBottomWidth: 1, borderColor: rule },
    final: { borderTopWidth: 1, borderBottomWidth: 2, borderColor: accent },
    footer: { borderTopWidth: 0 },
    footerLine: { color: accent },
  }),
  carbon: ({ accent, rule, text, tint }) => ({
    masthead: { gap: 0, borderWidth: 2, borderColor: accent },
    shop: { padding: 10 },
    shopName: { fontSize: 16 },
    shopLine: { fontSize: 11 },
    titleBlock: { padding: 10, borderTopWidth: 2, borderColor: accent, backgroundColor: tint },
    title: { fontSize: 17, textTransform: 'uppercase', letterSpacing: 1.5 },
    about: { padding: 10, borderWidth: 1, borderColor: rule },
    tableHead: { paddingHorizontal: 8, borderWidth: 1, borderColor: accent, backgroundColor: tint },
    columnLabel: { color: text },
    row: { paddingHorizontal: 8, borderWidth: 1, borderTopWidth: 0, borderColor: rule },
    rowEnd: { width: '36%', paddingStart: 6, borderStartWidth: 1, borderColor: rule },
    total: { marginTop: -1, paddingVertical: 6, paddingHorizontal: 8, borderWidth: 1, borderColor: rule },
    final: { zIndex: 1, marginBottom: 0, borderWidth: 2, borderColor: accent, backgroundColor: tint },
  }),
  studio: ({ text, tint }) => ({
    masthead: { flexDirection: 'column-reverse' },
    shop: { flexDirection: 'row-reverse' },
    titleBlock: { paddingBottom: 4, borderBottomWidth: 4, borderColor: text },
    title: { fontSize: 36, color: text, letterSpacing: -1.4 },
    about: { padding: 14, borderRadius: 14, backgroundColor: tint },
    headline: { display: 'flex' },
    label: { fontSize: 12, textTransform: 'none', letterSpacing: 0 },
    tableHead: { borderBottomWidth: 2, borderColor: text },
    columnLabel: { color: text },
    final: { borderTopWidth: 2, borderColor: text },
    footer: { paddingTop: 0, borderTopWidth: 0 },
    footerLine: { textAlign: TEXT_ALIGN.start, color: text },
  }),
};

interface PaperLook extends Design {
  parts: Required<Parts>;
}

const looks = new Map<DesignId, PaperLook>();

export function lookOf(id: DesignId): PaperLook {
  let look = looks.get(id);
  if (!look) {
    const design = DESIGNS[id];
    const own = LAYOUTS[id](design.inks);
    const parts = shared(design.inks);
    for (const name of Object.keys(own) as (keyof Parts)[]) Object.assign(parts[name], own[name]);
    looks.set(id, (look = { ...design, parts: StyleSheet.create(parts) }));
  }
  return look;
}

export const LookContext = createContext(lookOf('classic'));
