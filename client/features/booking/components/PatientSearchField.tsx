import type { PatientMatch } from '@turnwell/domain';
import { useId, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { TextInputKeyPressEvent } from 'react-native';
import { FormTextField } from '@/components/form';
import { Column, type TextFieldProps } from '@/components/ui';
import type { BookingFormValues } from '../bookingRows';
import { usePatientSuggestions } from '../hooks/usePatientSuggestions';
import { openSuggestions, useSuggestionStore } from '../suggestionStore';
import { SuggestionList } from './SuggestionList';

interface PatientSearchFieldProps extends TextFieldProps {
  name: `rows.${number}.${'name' | 'phone'}`;
  onSelect: (patient: PatientMatch) => void;
  onSubmitEditing: () => void;
}

const ARROW_STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

/** A name or phone field that suggests returning patients. Arrow keys and Enter choose one. */
export function PatientSearchField({
  onSelect,
  onSubmitEditing,
  ...props
}: PatientSearchFieldProps): ReactNode {
  const fieldId = useId();
  const isOpen = useSuggestionStore((state) => state.fieldId === fieldId) && !props.readOnly;
  const text = useWatch<BookingFormValues, typeof props.name>({ name: props.name, exact: true });
  const { patients, hasMore } = usePatientSuggestions(isOpen ? text : '');
  const [highlightedId, setHighlightedId] = useState<string>();
  const highlightedIndex = patients.findIndex(({ id }) => id === highlightedId);
  const highlightedPatient = patients[highlightedIndex];

  const moveHighlight = (event: TextInputKeyPressEvent): void => {
    const step = ARROW_STEPS[event.nativeEvent.key];
    if (!step || patients.length === 0) return;
    event.preventDefault();
    setHighlightedId(patients[Math.min(highlightedIndex + step, patients.length - 1)]?.id);
  };

  return (
    <Column>
      <FormTextField
        {...props}
        onFocus={() => openSuggestions(fieldId)}
        onChange={() => setHighlightedId(undefined)}
        onKeyPress={moveHighlight}
        onSubmitEditing={() =>
          highlightedPatient ? onSelect(highlightedPatient) : onSubmitEditing()
        }
        // react-native-web has no `submitBehavior`.
        blurOnSubmit={false}
      />
      {patients.length > 0 && (
        <SuggestionList
          patients={patients}
          hasMore={hasMore}
          highlightedPatient={highlightedPatient}
          onSelect={onSelect}
        />
      )}
    </Column>
  );
}
