import { getZonedTime } from '@turnwell/domain';
import { clinicSchema } from '@turnwell/domain/inputs';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { QueryView } from '@/components/layout';
import {
  Column,
  Field,
  Icon,
  ListRow,
  Row,
  SearchField,
  Sheet,
  Text,
  Touchable,
  useInputStyles,
} from '@/components/ui';
import { useNow } from '@/shared/hooks/useNow';
import { useTimezones } from '../hooks/useTimezones';
import { searchTimezones, type TimezoneOption } from '../timezones';

const MAX_RESULT_COUNT = 30;

/** An old device's `Intl` throws on a zone that was added after its release. */
function isSupportedTimezone(name: string): boolean {
  return clinicSchema.shape.timezone.safeParse(name).success;
}

interface TimezoneResultsProps {
  options: TimezoneOption[];
  search: string;
  onSelect: (name: string) => void;
}

function TimezoneResults({ options, search, onSelect }: TimezoneResultsProps): ReactNode {
  const now = useNow();
  const matches = searchTimezones(options, search)
    .slice(0, MAX_RESULT_COUNT)
    .filter(({ name }) => isSupportedTimezone(name));
  if (matches.length === 0) {
    return (
      <Text isSecondary>
        {search.trim()
          ? 'Nothing found. Try the country, or a larger city nearby, in English.'
          : 'Type the country or city that the clinic is in.'}
      </Text>
    );
  }
  return (
    <Column gap="none">
      {matches.map(({ name, country, cities }) => (
        <ListRow
          key={name}
          title={country}
          subtitle={cities}
          trailing={<Text isSecondary>{getZonedTime(now, name)}</Text>}
          onPress={() => onSelect(name)}
        />
      ))}
    </Column>
  );
}

export function TimezoneField(): ReactNode {
  const { field, fieldState } = useController({ name: 'timezone' });
  const timezones = useTimezones();
  const now = useNow();
  // Null while the sheet is closed.
  const [search, setSearch] = useState<string | null>(null);
  const selectTimezone = (name: string): void => {
    field.onChange(name);
    setSearch(null);
  };

  return (
    <Field
      label="Timezone"
      hint={
        isSupportedTimezone(field.value)
          ? `It is ${getZonedTime(now, field.value)} there now.`
          : undefined
      }
      error={fieldState.error?.message}
    >
      <Touchable
        aria-label={`Timezone, ${field.value}`}
        style={useInputStyles().input}
        onPress={() => setSearch('')}
      >
        <Row justify="space-between">
          <Text>{field.value}</Text>
          <Icon name="chevron-down" />
        </Row>
      </Touchable>
      {search !== null && (
        <Sheet title="Timezone" onClose={() => setSearch(null)}>
          <SearchField label="Country or city" autoFocus value={search} onChangeText={setSearch} />
          <QueryView query={timezones}>
            {(options) => (
              <TimezoneResults options={options} search={search} onSelect={selectTimezone} />
            )}
          </QueryView>
        </Sheet>
      )}
    </Field>
  );
}
