import { useState } from 'react';

/**
 * Returns a function that keeps the fields which differ from `record` as it was on mount, so that
 * a save does not overwrite what another device changed in the meantime.
 */
export function useChangeFilter<Stored extends object>(
  record: Stored,
): <Input extends Partial<Stored>>(input: Input) => Partial<Input> {
  const [initialRecord] = useState(record);
  return (input) =>
    Object.fromEntries(
      Object.entries(input).filter(([key, value]) => value !== initialRecord[key as keyof Stored]),
    ) as Partial<typeof input>;
}
