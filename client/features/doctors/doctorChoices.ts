import type { Doctor } from '@turnwell/domain';
import type { Choice } from '@/components/ui';

export function toDoctorChoices(doctors: Doctor[]): Choice<string>[] {
  return doctors.map(({ id, displayName }) => ({ value: id, label: displayName }));
}

/** `requestedId` if it is one of `doctors`, else the only doctor's id. */
export function findDefaultDoctorId(doctors: Doctor[], requestedId?: string): string | undefined {
  return doctors.find(({ id }) => id === requestedId || doctors.length === 1)?.id;
}
