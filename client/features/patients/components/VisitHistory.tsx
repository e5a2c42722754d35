import { formatDate, type Visit } from '@turnwell/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Badge, Card, Row, Text } from '@/components/ui';
import { APPOINTMENT_STATUS_BADGES } from '@/features/appointments/appointmentLabels';

export function VisitHistory({ visits }: { visits: Visit[] }): ReactNode {
  return visits.map(({ appointmentId, date, startTime, doctorName, token, status, note }) => (
    <Card
      key={appointmentId}
      gap="xs"
      onPress={() => router.push(`/appointments/${appointmentId}`)}
    >
      <Row justify="space-between" isWrapping>
        <Text variant="strong">{formatDate(date, 'withYear')}</Text>
        <Badge {...APPOINTMENT_STATUS_BADGES[status]} />
      </Row>
      <Text variant="small" isSecondary>
        {doctorName} · {startTime} · Token {token}
      </Text>
      {note && <Text variant="small">{note}</Text>}
    </Card>
  ));
}
