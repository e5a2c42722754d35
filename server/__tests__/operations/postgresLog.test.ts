import { expect, test } from 'vitest';
import { createClinic } from '#support';
import { startDeployment } from '../support/deployment';

const PATIENT_NAME = 'Marker Patientname';
/** The values in docs/operations.md and compose.yaml. */
const RECOMMENDED_SETTINGS = { log_error_verbosity: 'terse', log_parameter_max_length: 0 };

test.for([
  { name: 'default', settings: {}, isNameLogged: true },
  {
    name: 'recommended',
    settings: { ...RECOMMENDED_SETTINGS, log_statement: 'all' },
    isNameLogged: false,
  },
])(
  "with $name settings, PostgreSQL's log holds a failed row: $isNameLogged",
  async ({ settings, isNameLogged }) => {
    const deployment = await startDeployment({ serverCount: 1, postgresSettings: settings });
    const { logLines } = deployment.cluster;
    const clinic = await createClinic(deployment);
    await deployment.query('alter table patients add constraint forced_failure check (false)');

    await expect(
      clinic.addAppointments(await clinic.addSchedule(), [{ name: PATIENT_NAME }]),
    ).rejects.toThrow('internal_error');

    await expect.poll(() => logLines.join()).toMatch(/violates check constraint.*STATEMENT/);
    expect(logLines.join().includes(PATIENT_NAME)).toBe(isNameLogged);
  },
);
