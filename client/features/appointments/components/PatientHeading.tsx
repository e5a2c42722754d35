import type { Appointment } from '@turnwell/domain';
import type { ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { Row, Text, WrappingColumn } from '@/components/ui';
import { brandColors } from '@/constants/colors';
import { MAX_HEADING_SCALE, spacing } from '@/constants/tokens';

interface PatientHeadingProps extends Pick<TextProps, 'numberOfLines' | 'selectable'> {
  appointment: Appointment;
  /** Shown below the name. */
  children: ReactNode;
}

/** A HeroCard's token, with the patient's name beside it, or below it where that is too narrow. */
export function PatientHeading({
  appointment: { token, patient },
  children,
  ...nameProps
}: PatientHeadingProps): ReactNode {
  return (
    <Row gap="none" isWrapping>
      <Text
        variant="hero"
        color={brandColors.onNavy}
        allowFontScaling={false}
        style={{ marginRight: spacing.md }}
      >
        {token}
      </Text>
      <WrappingColumn gap="xs">
        <Text
          variant="heading"
          color={brandColors.onNavy}
          maxFontSizeMultiplier={MAX_HEADING_SCALE}
          {...nameProps}
        >
          {patient.name}
        </Text>
        {children}
      </WrappingColumn>
    </Row>
  );
}
