import type { Appointment } from '@turnwell/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Button, Column, ListRow, Row } from '@/components/ui';
import { spacing } from '@/constants/tokens';
import { openDialler, openSmsComposer } from '../sharing/phoneLinks';
import { ShareButton } from './ShareButton';

interface PatientContactRowProps {
  appointment: Appointment;
  message: string;
}

export function PatientContactRow({ appointment, message }: PatientContactRowProps): ReactNode {
  const { name, phone } = appointment.patient;
  // Marks progress through a long list. Whether the call or message went through is unknown.
  const [isOpened, setIsOpened] = useState(false);
  return (
    <Column role="group" aria-label={`Tell ${name}`} gap="none" style={styles.row}>
      <ListRow
        title={name}
        subtitle={`Token ${appointment.token} · ${phone ?? 'No phone number'}`}
        trailing={isOpened && <Badge label="Opened" icon="check" />}
      />
      {phone ? (
        <Row isWrapping>
          <Button
            label="Call"
            accessibilityLabel={`Call ${name}`}
            icon="phone"
            isCompact
            isFlexible
            onPress={() => {
              setIsOpened(true);
              openDialler(phone);
            }}
          />
          <Button
            label="Message"
            accessibilityLabel={`Message ${name}`}
            icon="message-square"
            isCompact
            isFlexible
            onPress={() => {
              setIsOpened(true);
              openSmsComposer(phone, message);
            }}
          />
          <ShareButton label={`Share message for ${name}`} text={message} isIconOnly />
        </Row>
      ) : (
        <ShareButton
          label="Message"
          accessibilityLabel={`Message ${name}`}
          text={message}
          isCompact
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: spacing.md } });
