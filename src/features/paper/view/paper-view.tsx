import { use, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { ThemeScope } from '@/src/components/layout';
import { SplitRow } from '@/src/components/ui';
import { stampInks } from '@/src/theme/paper';

import { isLong, type Paper, type PaperFigure } from '../paper';
import { Ink, InkLines } from './ink';
import { Masthead } from './masthead';
import { LookContext, PAPER_MARGIN, lookOf } from './paper-styles';
import { TableView } from './table-view';
import { useDesignFonts } from './use-design-fonts';

interface PaperViewProps {
  paper: Paper;
}

const ROWS_OF_A_LONG_TABLE = 10;

/** The paper at a phone's width. A long one shows only its first rows, so its size costs nothing to draw. */
export function PaperView({ paper }: PaperViewProps): ReactElement {
  return (
    <LookContext value={lookOf(paper.design)}>
      {/* Fonts are asked for once, so another design needs another instance. */}
      <Leaf key={paper.design} paper={paper} />
    </LookContext>
  );
}

function Leaf({ paper }: PaperViewProps): ReactElement {
  const { parts, inks } = use(LookContext);
  const isReady = useDesignFonts(paper.design);
  const { language, totals, stamp, footer } = paper;
  const ground = { backgroundColor: inks.ground };
  const mostRows = isLong(paper) ? ROWS_OF_A_LONG_TABLE : Infinity;

  if (!isReady) return <View style={[styles.blank, ground]} />;
  return (
    <ThemeScope scheme="light" language={language} style={[styles.leaf, ground]}>
      <Masthead paper={paper} />
      <About paper={paper} />
      {paper.tables.map((table, index) => (
        <TableView key={index} table={table} mostRows={mostRows} language={language} />
      ))}
      {totals.length > 0 && (
        <View>
          {totals.map((figure, index) => (
            <Total key={index} {...figure} />
          ))}
        </View>
      )}
      <Notes paper={paper} />
      {footer.length > 0 && (
        <View style={parts.footer}>
          <InkLines lines={footer} style={parts.footerLine} />
        </View>
      )}
      {stamp?.kind === 'void' && (
        <View style={[StyleSheet.absoluteFill, styles.across]}>
          <Stamp {...stamp} size={stamp.text.length > 5 ? 40 : 64} style={styles.void} />
        </View>
      )}
    </ThemeScope>
  );
}

function About({ paper: { headline, party, facts } }: PaperViewProps): ReactElement {
  const { parts, inks } = use(LookContext);
  return (
    <View style={parts.about}>
      {headline && parts.headline.display !== 'none' && (
        <View accessible style={parts.headline}>
          <Ink variant="caption" style={parts.label}>
            {headline.label}
          </Ink>
          <Ink kind="figure" variant="display" align="start" style={{ color: inks.accent }}>
            {headline.value}
          </Ink>
        </View>
      )}
      {party && (
        <View accessible>
          <Ink variant="caption" style={parts.label}>
            {party.label}
          </Ink>
          <Ink variant="strong">{party.name}</Ink>
          <InkLines quiet lines={party.lines} />
        </View>
      )}
      <View style={styles.facts}>
        {facts.map(({ label, value }, index) => (
          <SplitRow key={index} accessible texts={{ small: label }} value={<Ink align="end">{value}</Ink>}>
            <Ink quiet>{label}</Ink>
          </SplitRow>
        ))}
      </View>
    </View>
  );
}

function Total({ label, value, emphasis }: PaperFigure): ReactElement {
  const { parts } = use(LookContext);
  const isFinal = emphasis === 'final';
  const baseVariant = emphasis ? 'label' : 'small';
  const labelVariant = isFinal ? 'strong' : baseVariant;
  return (
    <SplitRow
      accessible
      texts={{ [labelVariant]: label }}
      value={
        <Ink kind="figure" variant={isFinal ? 'heading' : baseVariant} style={isFinal && parts.finalValue}>
          {value}
        </Ink>
      }
      style={[parts.total, isFinal && parts.final]}
    >
      <Ink variant={labelVariant} quiet={!emphasis} style={isFinal && parts.finalLabel}>
        {label}
      </Ink>
    </SplitRow>
  );
}

function Notes({ paper: { notes, stamp } }: PaperViewProps): ReactElement | null {
  const { parts } = use(LookContext);
  if (notes.length === 0 && stamp?.kind !== 'paid') return null;
  return (
    <View style={styles.pair}>
      <View style={styles.notes}>
        {notes.map(({ heading, lines }, index) => (
          <View key={index} accessible>
            {heading ? (
              <Ink variant="caption" style={parts.label}>
                {heading}
              </Ink>
            ) : null}
            <InkLines lines={lines} />
          </View>
        ))}
      </View>
      {stamp?.kind === 'paid' && <Stamp {...stamp} size={17} style={styles.paid} />}
    </View>
  );
}

interface StampProps extends NonNullable<Paper['stamp']> {
  size: number;
  style: StyleProp<ViewStyle>;
}

function Stamp({ kind, text, size, style }: StampProps): ReactElement {
  const color = stampInks[kind];
  return (
    <View style={[style, { borderColor: color }]}>
      <Ink
        kind="figure"
        variant="heading"
        align="center"
        style={{ color, fontSize: size, letterSpacing: size / 10 }}
      >
        {text}
      </Ink>
    </View>
  );
}

const styles = StyleSheet.create({
  blank: { height: 420 },
  leaf: { gap: 16, padding: PAPER_MARGIN, overflow: 'hidden' },
  facts: { gap: 3 },
  pair: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  notes: { flex: 1, gap: 10 },
  across: {
    zIndex: 2,
    alignItems: 'center',
    justifyContent: 'center',
    maxHeight: 560,
    pointerEvents: 'none',
  },
  paid: {
    maxWidth: '50%',
    marginEnd: 4,
    paddingHorizontal: 10,
    borderWidth: 2,
    borderRadius: 6,
    transform: [{ rotate: '-6deg' }],
  },
  void: {
    maxWidth: '95%',
    paddingHorizontal: 16,
    borderWidth: 5,
    borderRadius: 14,
    opacity: 0.65,
    transform: [{ rotate: '-22deg' }],
  },
});
