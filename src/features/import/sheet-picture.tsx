import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';

import { AppText } from '@/src/components/ui';
import { corner, space, themedStyles } from '@/src/theme';

import { FIELDS, type ImportKind } from './table/fields';

interface SheetPictureProps {
  kind: ImportKind;
}

const STROKES: DimensionValue[] = ['80%', '55%', '70%', '45%', '65%'];

/** A drawing of a spreadsheet, headed with the columns that matter most. */
export function SheetPicture({ kind }: SheetPictureProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.sheet}>
      {FIELDS[kind].slice(0, 3).map((field, column) => (
        <View key={field} style={styles.column}>
          <View style={[styles.cell, styles.header]}>
            <AppText variant="label" numberOfLines={1} allowFontScaling={false}>
              {t(`transfer.field.${field}`)}
            </AppText>
          </View>
          {STROKES.slice(column, column + 3).map((width, row) => (
            <View key={row} style={styles.cell}>
              <View style={[styles.stroke, { width }]} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  sheet: {
    flexDirection: 'row',
    gap: 1,
    overflow: 'hidden',
    borderRadius: space[3],
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.hairline,
  },
  column: { flex: 1, gap: 1 },
  cell: {
    paddingVertical: space[3],
    paddingStart: space[2],
    paddingEnd: space[1],
    backgroundColor: colors.card,
  },
  header: { paddingVertical: space[2], backgroundColor: colors.chip },
  stroke: { height: space[2], borderRadius: corner.pill, backgroundColor: colors.field },
}));
