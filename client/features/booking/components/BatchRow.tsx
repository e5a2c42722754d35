import { memo, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FormNumberField, FormTextField } from '@/components/form';
import { Button, Card, Row, Text, type TextFieldProps } from '@/components/ui';
import { sizes, spacing } from '@/constants/tokens';
import type { BookingFormValues } from '../bookingRows';
import { useRowPatient } from '../hooks/useRowPatient';
import { closeSuggestions } from '../suggestionStore';
import { PatientSearchField } from './PatientSearchField';
import { ReturningPatient } from './ReturningPatient';
import { SexField } from './SexField';

interface BatchRowProps {
  index: number;
  isLocked: boolean;
  isRemovable: boolean;
  onRemove: (index: number) => void;
  /** Enter was pressed in the row's last field. */
  onComplete: (index: number) => void;
}

/** Each field subscribes to its own value, so a keystroke renders neither this row nor the form. */
export const BatchRow = memo(function BatchRow({
  index,
  isLocked,
  isRemovable,
  onRemove,
  onComplete,
}: BatchRowProps): ReactNode {
  const path = `rows.${index}` as const;
  const { patient, selectPatient, clearPatient } = useRowPatient(index);
  const { setFocus } = useFormContext<BookingFormValues>();
  const inputProps = {
    readOnly: isLocked,
    enterKeyHint: 'next',
    blurOnSubmit: false,
    onFocus: closeSuggestions,
  } satisfies Partial<TextFieldProps>;

  return (
    <View role="group" aria-label={`Row ${index + 1}`}>
      <Card gap="none" style={styles.card}>
        <Row justify="space-between" style={styles.header}>
          <Text variant="smallStrong">Row {index + 1}</Text>
          {isRemovable && (
            <Button
              label="Remove row"
              accessibilityLabel={`Remove row ${index + 1}`}
              icon="x"
              variant="ghost"
              isCompact
              isDisabled={isLocked}
              onPress={() => onRemove(index)}
            />
          )}
        </Row>
        <Row align="flex-start" isWrapping>
          {patient ? (
            <View style={styles.name}>
              <ReturningPatient patient={patient} isLocked={isLocked} onClear={clearPatient} />
            </View>
          ) : (
            <>
              <View style={styles.name}>
                <PatientSearchField
                  name={`${path}.name`}
                  label="Name"
                  autoCapitalize="words"
                  onSelect={selectPatient}
                  onSubmitEditing={() => setFocus(`${path}.phone`)}
                  {...inputProps}
                />
              </View>
              <View style={styles.phone}>
                <PatientSearchField
                  name={`${path}.phone`}
                  label="Phone"
                  inputMode="tel"
                  onSelect={selectPatient}
                  onSubmitEditing={() => setFocus(`${path}.age`)}
                  {...inputProps}
                />
              </View>
              <View style={styles.age}>
                <FormNumberField
                  name={`${path}.age`}
                  label="Age"
                  onSubmitEditing={() => setFocus(`${path}.note`)}
                  {...inputProps}
                />
              </View>
              <View style={styles.sex}>
                <SexField name={`${path}.sex`} isLocked={isLocked} />
              </View>
            </>
          )}
          <View style={styles.note}>
            <FormTextField
              name={`${path}.note`}
              label="Note"
              placeholder="Optional"
              onSubmitEditing={() => onComplete(index)}
              {...inputProps}
            />
          </View>
        </Row>
      </Card>
    </View>
  );
});

// The fields wrap to four lines on a phone and share one on the desk's PC.
const styles = StyleSheet.create({
  card: { paddingTop: spacing.none },
  header: { minHeight: sizes.touchTarget, marginRight: -spacing.sm },
  name: { flexGrow: 3, flexBasis: 5 * sizes.control },
  phone: { flexGrow: 3, flexBasis: 3 * sizes.control },
  age: { flexGrow: 1, flexBasis: 1.5 * sizes.control },
  sex: { maxWidth: '100%' },
  note: { flexGrow: 3, flexBasis: 3 * sizes.control },
});
