import { requireFound, type Board, type Lobby } from '@turnwell/domain';
import type { Session } from '../../shared/context';
import type { Database } from '../../shared/database/connection';
import { hashSecret } from '../../shared/secrets';
import { readBoard, readLobby, type ClinicVisibility } from './board.reader';

interface Viewer {
  db: Database;
  session: Session | null;
}

/** Hashes are compared so that the comparison time reveals nothing about the key. */
function isVisibleToVisitor(clinic: ClinicVisibility, displayKey?: string | null): boolean {
  if (clinic.isPublic) return true;
  return Boolean(
    displayKey && clinic.displayKey && hashSecret(displayKey) === hashSecret(clinic.displayKey),
  );
}

export async function getBoard(
  { db, session }: Viewer,
  clinicId: string,
  doctorId: string,
  displayKey?: string | null,
): Promise<Board> {
  const result = await readBoard(db, clinicId, doctorId);
  const isVisible =
    session?.member?.clinicId === clinicId ||
    (result?.isDoctorActive && isVisibleToVisitor(result, displayKey));
  return requireFound(isVisible ? result?.board : null, 'Board');
}

export async function getLobby(
  { db, session }: Viewer,
  clinicId: string,
  displayKey?: string | null,
): Promise<Lobby> {
  const result = await readLobby(db, clinicId);
  const isVisible =
    session?.member?.clinicId === clinicId || (result && isVisibleToVisitor(result, displayKey));
  return requireFound(isVisible ? result?.lobby : null, 'Lobby');
}
