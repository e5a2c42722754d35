import type { ReportFigures } from '@turnwell/domain';
import type { IconName } from '@/components/ui';

interface FigureDefinition {
  key: keyof ReportFigures;
  label: string;
  icon: IconName;
  unit?: string;
}

const FIGURES: FigureDefinition[] = [
  { key: 'seenCount', label: 'Patients seen', icon: 'check-circle' },
  { key: 'unseenCount', label: 'Came but not seen', icon: 'user-minus' },
  { key: 'absentCount', label: 'Did not come', icon: 'user-x' },
  { key: 'medianWaitMinutes', label: 'Median wait', icon: 'clock', unit: ' min' },
  { key: 'p90WaitMinutes', label: '9 in 10 waited up to', icon: 'trending-up', unit: ' min' },
  { key: 'medianConsultationMinutes', label: 'Median consult', icon: 'activity', unit: ' min' },
  { key: 'cancelledCount', label: 'Cancelled', icon: 'x-circle' },
  { key: 'firstCallDelayMinutes', label: 'First call late by', icon: 'watch', unit: ' min' },
  { key: 'seatsFilledPercent', label: 'Seats filled', icon: 'pie-chart', unit: '%' },
];

/** The figures in display order, rounded. `value` is null where nothing was measured. */
export function listFigures(
  figures: ReportFigures | null,
): (Omit<FigureDefinition, 'key'> & { value: number | null })[] {
  return FIGURES.map(({ key, label, ...definition }) => {
    const value = figures?.[key] ?? null;
    if (value === null) return { ...definition, label, value };
    // Only the first call's delay can be negative.
    return {
      ...definition,
      label: value < 0 ? 'First call early by' : label,
      value: Math.round(Math.abs(value)),
    };
  });
}
