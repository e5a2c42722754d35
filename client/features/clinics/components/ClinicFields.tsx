import { LANGUAGES } from '@turnwell/domain';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { FormChoiceField, FormTextField } from '@/components/form';
import { Card } from '@/components/ui';
import { LANGUAGE_LABELS } from '../languageLabels';
import { TimezoneField } from './TimezoneField';

const VISIBILITY_CHOICES = [
  {
    value: true,
    label: 'Public',
    description: 'Anyone can find its doctors, schedules and token numbers. Never patient names.',
  },
  {
    value: false,
    label: 'Private',
    description: 'Not listed. Patients use their ticket links, and the TV its display link.',
  },
];
const LANGUAGE_CHOICES = LANGUAGES.map((value) => ({ value, label: LANGUAGE_LABELS[value] }));

export function ClinicFields(): ReactNode {
  const { setFocus } = useFormContext();
  return (
    <>
      <Card>
        <FormTextField
          name="name"
          label="Clinic name"
          autoCapitalize="words"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('area')}
        />
        <FormTextField
          name="area"
          label="Area"
          placeholder="Town or neighbourhood"
          autoCapitalize="words"
        />
        <TimezoneField />
      </Card>
      <Card>
        <FormChoiceField
          name="isPublic"
          label="Who can find it"
          appearance="cards"
          choices={VISIBILITY_CHOICES}
        />
        <FormChoiceField
          name="language"
          label="Patients' language"
          hint="For boards, tickets, slips and messages."
          choices={LANGUAGE_CHOICES}
        />
      </Card>
    </>
  );
}
