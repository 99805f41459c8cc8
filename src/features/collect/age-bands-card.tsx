import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';

import { AGE_BANDS, type AgeBand, type CentsByBand } from '@/core/ageing';
import { money } from '@/core/decimal';
import { Row } from '@/src/components/layout';
import { AmountText, AppText, Card, Tappable } from '@/src/components/ui';
import { useFormat } from '@/src/i18n';
import { corner, size, space, themedStyles, useTheme, type Colors } from '@/src/theme';

const BAND_COLORS: Record<AgeBand, keyof Colors> = {
  notDue: 'severity0',
  upTo30: 'severity1',
  upTo60: 'severity2',
  upTo90: 'severity3',
  over90: 'severity4',
};

/** At the default text size: three columns on a 360-wide phone, two on a 320-wide one. */
const MIN_TILE_WIDTH = 96;

interface AgeBandsCardProps {
  centsByBand: CentsByBand;
  totalCents: bigint;
  /** Null for all bands. */
  value: AgeBand | null;
  onChange: (band: AgeBand | null) => void;
}

/** A stacked bar, and its legend as a filter. */
export function AgeBandsCard({ centsByBand, totalCents, value, onChange }: AgeBandsCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <AppText variant="label" tone="soft">
        {t('collect.byAge')}
      </AppText>
      <View aria-hidden style={styles.bar}>
        {AGE_BANDS.filter((band) => centsByBand[band] > 0n).map((band) => (
          <View
            key={band}
            style={[
              styles.segment,
              {
                flexGrow: Number((centsByBand[band] * 1000n) / totalCents),
                backgroundColor: colors[BAND_COLORS[band]],
              },
              value !== null && value !== band && styles.dimmed,
            ]}
          />
        ))}
      </View>
      <View role="radiogroup" aria-label={t('collect.byAge')} style={styles.tiles}>
        <BandTile
          label={t('common.all')}
          amountCents={totalCents}
          selected={value === null}
          onPress={() => onChange(null)}
        />
        {AGE_BANDS.map((band) => (
          <BandTile
            key={band}
            label={t(`collect.band.${band}`)}
            color={colors[BAND_COLORS[band]]}
            amountCents={centsByBand[band]}
            selected={value === band}
            onPress={() => onChange(band)}
          />
        ))}
      </View>
    </Card>
  );
}

interface BandTileProps {
  label: string;
  color?: string;
  amountCents: bigint;
  selected: boolean;
  onPress: () => void;
}

function BandTile({ label, color, amountCents, selected, onPress }: BandTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const amount = useFormat().money(money(amountCents));
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      aria-label={t('common.labelledValue', { label, value: amount })}
      disabled={amountCents === 0n}
      onPress={onPress}
      style={[styles.tile, { minWidth: MIN_TILE_WIDTH * fontScale }, selected && styles.selected]}
    >
      <Row gap={1}>
        {color ? <View style={[styles.swatch, { backgroundColor: color }]} /> : null}
        <AppText variant="caption" tone="soft" style={styles.label}>
          {label}
        </AppText>
      </Row>
      <AmountText align="start">{amount}</AmountText>
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { gap: space[2], paddingBottom: space[2] },
  bar: { flexDirection: 'row', gap: 2, height: space[4], overflow: 'hidden', borderRadius: corner.pill },
  segment: { flexBasis: space[1] },
  dimmed: { opacity: 0.25 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space[2], marginTop: space[1] },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: size.target,
    justifyContent: 'center',
    paddingHorizontal: space[2],
    paddingVertical: space[1],
    borderRadius: corner.small,
    borderWidth: 1,
    borderColor: colors.card,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brandTint },
  swatch: { width: space[2], height: space[2], borderRadius: corner.pill },
  label: { flexShrink: 1 },
}));
