import { useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { useColors } from '@/components/ui';
import { sizes, typography, WEB_FONT_FAMILY } from '@/constants/tokens';
import type { LabelledValue } from './ValueRows';

export default function BarPlot({ values }: { values: LabelledValue[] }): ReactNode {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && (
        <BarChart
          // A year's range can hold the same day and month twice, so bars are keyed by index.
          data={values.map(({ value }, index) => ({ index: String(index), value }))}
          xKey="index"
          yKey="value"
          yDomain={{
            min: 0,
            max: Math.max(1, ...values.map(({ value }) => value ?? 0)),
            nice: true,
          }}
          formatXLabel={(index) => values[Number(index)]?.label ?? ''}
          formatYLabel={(value) => (Number.isInteger(value) ? String(value) : '')}
          width={width}
          height={sizes.chartHeight}
          theme={{
            background: colors.card,
            plotBackground: colors.card,
            grid: colors.divider,
            axis: colors.border,
            text: colors.text,
            mutedText: colors.textSecondary,
            series: [colors.primary],
            typography: {
              axisLabelSize: typography.caption.fontSize,
              fontFamily: Platform.select({ web: WEB_FONT_FAMILY }),
            },
          }}
        />
      )}
    </View>
  );
}
