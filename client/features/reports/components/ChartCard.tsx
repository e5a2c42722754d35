import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Section, Text } from '@/components/ui';
import { sizes } from '@/constants/tokens';
import { ValueRows, type LabelledValue } from './ValueRows';

/** A bar chart with its text alternatives: a summary for screen readers, and the values as a table. */
export function ChartCard({
  title,
  values,
}: {
  title: string;
  values: LabelledValue[];
}): ReactNode {
  const [isTableShown, setIsTableShown] = useState(false);
  // The chart library is a separate download. As a query, a failed one is retried like any other read.
  const plotModule = useQuery({
    queryKey: ['bar-plot-module'],
    queryFn: () => import('./BarPlot'),
    structuralSharing: false,
  }).data;
  const [highest] = values
    .filter(({ value }) => value !== null)
    .sort((left, right) => Number(right.value) - Number(left.value));

  if (!highest) {
    return (
      <Section title={title}>
        <Card>
          <Text isSecondary>No data in this range.</Text>
        </Card>
      </Section>
    );
  }
  const toggleLabel = isTableShown ? 'Chart' : 'Table';
  return (
    <Section
      title={title}
      action={
        <Button
          label={toggleLabel}
          accessibilityLabel={`${toggleLabel}: ${title}`}
          icon={isTableShown ? 'bar-chart-2' : 'list'}
          variant="ghost"
          isCompact
          onPress={() => setIsTableShown(!isTableShown)}
        />
      }
    >
      <Card gap="xs">
        {isTableShown ? (
          <ValueRows values={values} />
        ) : (
          <View
            accessible
            role="img"
            aria-label={`${title}. Highest: ${highest.value}${highest.unit ?? ''}, ${highest.label}.`}
            style={styles.plot}
          >
            {plotModule && <plotModule.default values={values} />}
          </View>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ plot: { height: sizes.chartHeight, overflow: 'hidden' } });
