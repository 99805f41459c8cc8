import { use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SplitRow } from '@/src/components/ui';
import { translatorFor } from '@/src/i18n';

import { narrowRow, type PaperTable } from '../paper';
import { Ink } from './ink';
import { LookContext } from './paper-styles';

interface TableViewProps {
  table: PaperTable;
  /** The rest are only counted. */
  mostRows: number;
  language: string;
}

export function TableView({ table, mostRows, language }: TableViewProps): ReactElement {
  const { parts, inks } = use(LookContext);
  const { heading, columns, rows } = table;
  const t = translatorFor(language);
  const ends = [columns.find(({ kind }) => kind === 'name'), columns.at(-1)];

  return (
    <View>
      {heading ? (
        <Ink kind="display" variant="strong" style={[styles.heading, { color: inks.accent }]}>
          {heading}
        </Ink>
      ) : null}
      <View style={parts.tableHead}>
        {ends.map((column, index) => (
          <Ink
            key={index}
            variant="caption"
            align={index === 0 ? 'start' : 'end'}
            style={[parts.label, parts.columnLabel]}
          >
            {column?.narrowLabel ?? column?.label ?? ''}
          </Ink>
        ))}
      </View>
      {rows.slice(0, mostRows).map((row, index) => {
        const { name, detail, figure, underFigure } = narrowRow(table, row);
        const figures = (
          <>
            <Ink kind="figure" variant="label">
              {figure}
            </Ink>
            {underFigure ? (
              <Ink kind="figure" quiet style={styles.smallPrint}>
                {underFigure}
              </Ink>
            ) : null}
          </>
        );
        return (
          <SplitRow
            key={index}
            accessible
            texts={{ label: name, caption: detail }}
            value={figures}
            valueStyle={parts.rowEnd}
            style={[styles.row, parts.row, index % 2 === 1 && parts.evenRow]}
          >
            <View style={styles.description}>
              <Ink variant="label">{name}</Ink>
              {detail ? (
                <Ink quiet style={styles.smallPrint}>
                  {detail}
                </Ink>
              ) : null}
            </View>
          </SplitRow>
        );
      })}
      {rows.length > mostRows && (
        <View style={parts.row}>
          <Ink quiet align="center" style={styles.remainder}>
            {t('paper.moreLines', { count: rows.length - mostRows })}
          </Ink>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: 4 },
  row: { alignItems: 'stretch' },
  description: { paddingVertical: 8 },
  remainder: { flex: 1, paddingVertical: 8 },
  smallPrint: { fontSize: 12 },
});
