import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';

import { ThemeScope } from '@/src/components/layout';
import { useFormat } from '@/src/i18n';
import { TYPE_SCALE, letteringFor, space, useTheme } from '@/src/theme';

import { formatAmountTick, formatDateTick } from './axis-labels';
import type { ChartSeries } from './chart-series';

interface SalesBarsProps {
  series: ChartSeries;
  /** For screen readers. */
  description: string;
  /** Receives null when the selection is cleared. */
  onSelect: (index: number | null) => void;
}

const CHART_HEIGHT = 200;
const AXIS_FONT_FAMILY = letteringFor('en').small.fontFamily;
/** SVG text ignores the system font scale. Above this factor the labels would leave no width for the bars. */
const MAX_AXIS_FONT_SCALE = 1.3;

export function SalesBars({ series, description, onSelect }: SalesBarsProps): ReactElement {
  const format = useFormat();
  const { colors, scheme } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  // These floats only size the bars. Every amount on screen is formatted from its exact decimal.
  const data = series.buckets.map(({ range, netSales }) => ({ day: range.from, value: Number(netSales) }));

  return (
    // The chart's geometry is left-to-right in every language.
    <ThemeScope
      scheme={scheme}
      language="en"
      testID="sales-bars"
      style={styles.frame}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <BarChart
          data={data}
          xKey="day"
          yKey="value"
          width={width}
          height={CHART_HEIGHT}
          barRadius={4}
          yTickCount={4}
          labelStrategy="auto"
          tooltip={false}
          selectionAnimation={false}
          accessibilityLabel={description}
          formatXLabel={(day) => formatDateTick(String(day), series.unit, format)}
          formatYLabel={(value) => formatAmountTick(value, format)}
          interaction={{ onSelect: ({ dataIndex }) => onSelect(dataIndex), onDeselect: () => onSelect(null) }}
          theme={{
            background: colors.card,
            plotBackground: colors.card,
            grid: colors.hairline,
            axis: colors.hairline,
            text: colors.ink,
            mutedText: colors.soft,
            series: [colors.brand],
            typography: {
              fontFamily: AXIS_FONT_FAMILY,
              axisLabelSize: TYPE_SCALE.caption.size * Math.min(fontScale, MAX_AXIS_FONT_SCALE),
            },
          }}
        />
      )}
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  frame: { height: CHART_HEIGHT, marginHorizontal: space[1] },
});
