import type { ScheduleStatus } from '@turnwell/domain';
import type { TextStyle } from 'react-native';
import { brandColors, themeColors } from '@/constants/colors';
import { SCHEDULE_STATUS_BADGES } from '@/features/schedules/scheduleLabels';

// Sizes are pixels at scale 1: the frame of a 1080p screen, and one of its tiles among twelve.

export const boardTypography = {
  call: { fontSize: 96, fontWeight: '800' },
  display: { fontSize: 72, fontWeight: '700' },
  title: { fontSize: 48, fontWeight: '700' },
  name: { fontSize: 40, fontWeight: '700' },
  heading: { fontSize: 32, fontWeight: '700' },
  note: { fontSize: 30, fontWeight: '400' },
  strong: { fontSize: 22, fontWeight: '700' },
  label: { fontSize: 18, fontWeight: '600' },
} satisfies Record<string, TextStyle>;
export type BoardTextVariant = keyof typeof boardTypography;

export const boardSizes = { header: 124, nameRow: 56, statusRow: 52, nextRow: 88, icon: 72 };

/** The boards are navy in both themes. */
export const boardTones = themeColors.dark.tones;

export function getStatusColor(status: ScheduleStatus): string {
  return boardTones[SCHEDULE_STATUS_BADGES[status].tone ?? 'neutral'].text;
}

type TileColors = Record<'background' | 'cell' | 'text' | 'secondary' | 'token', string>;

export function getTileColors(isHighlighted: boolean): TileColors {
  const { navy, deepNavy, coral, onNavy, onNavySecondary } = brandColors;
  return isHighlighted
    ? {
        background: coral,
        cell: 'rgba(255, 255, 255, 0.28)',
        text: deepNavy,
        secondary: deepNavy,
        token: deepNavy,
      }
    : {
        background: navy,
        cell: 'rgba(255, 255, 255, 0.07)',
        text: onNavy,
        secondary: onNavySecondary,
        token: coral,
      };
}
