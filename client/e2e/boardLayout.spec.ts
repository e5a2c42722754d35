import { auditScreen, expect, getGroup, getText, test } from './support';
import { callNext, getNowServing, TV } from './support/waitingRoom';

const VIEWPORTS = { tv: TV.viewport, phone: { width: 360, height: 640 } };
const DOCTORS = [
  ['Dr Anika Rao', '3'],
  [
    'Dr Maximiliana Wickramasinghe-Fernando de Albuquerque Montgomery-Featherstonehau',
    'Second floor, east annex',
    'delayed',
  ],
  ['د. ليلى عبد الرحمن الحسيني', '12B'],
  ['Dr Chloé Moreau', null, 'scheduled'],
  ['Dr Ben Silva', '7', 'cancelled'],
  ['Dr Venkataraman Subramanian', 'Eye clinic', 'delayed'],
  ['Dr Omar Hassan', '1', 'completed'],
  ...[
    'Grace Okafor',
    'Li Wei',
    'Mateo García',
    'Nina Petrova',
    'Sam Cohen',
    'Yuki Tanaka',
    'Zara Khan',
  ].map((name, index) => [`Dr ${name}`, String(101 + index)]),
];

async function addDoctors(server, clinic, doctorCount) {
  const schedules = [];
  for (const [displayName, room, status] of DOCTORS.slice(0, doctorCount)) {
    const doctor = await clinic.addDoctor({ displayName, room });
    const schedule = await clinic.addSchedule({ doctorId: doctor.id });
    await server.query('update schedules set next_token = $2 where id = $1', [
      schedule.id,
      188 - 6 * schedules.length,
    ]);
    await clinic.addAppointments(schedule, 5, { hasArrived: status !== 'scheduled' });
    if (!status || status === 'delayed') await callNext(clinic, schedule);
    if (status && status !== 'scheduled')
      await clinic.owner.post(`/schedules/${schedule.id}/status`, {
        status,
        delayMinutes: 120,
        statusNote: 'Called away',
      });
    schedules.push(schedule);
  }
  return schedules;
}

/** Text that is cut off, wrapped beyond its box, or outside its tile. */
function listOverflowingTexts(page) {
  return page.locator('[role=group]:has(h2)').evaluateAll((tiles) =>
    tiles.flatMap((tile) => {
      const bounds = tile.getBoundingClientRect();
      return [...tile.querySelectorAll('[dir=auto]')]
        .filter((text) => {
          const { left, right, bottom } = text.getBoundingClientRect();
          const lineHeight = parseFloat(getComputedStyle(text).lineHeight);
          const isCutOff =
            text.scrollWidth > text.clientWidth + 1 ||
            text.scrollHeight > text.clientHeight + lineHeight / 2;
          const isOutside = left < bounds.left || right > bounds.right || bottom > bounds.bottom;
          return isOutside || (isCutOff && text.textContent.length < 80);
        })
        .map((text) => text.textContent);
    }),
  );
}

for (const doctorCount of [1, 2, 3, 5, 12])
  test(`a lobby of ${doctorCount} fits a TV and a phone, in English and Arabic`, async ({
    server,
    clinic,
    openDevice,
  }) => {
    await addDoctors(server, clinic, doctorCount);
    const page = await openDevice(`/lobby/${clinic.id}`, TV);
    const tiles = page.locator('[role=group]:has(h2)');
    await tiles.first().click();
    for (const [language, direction] of [
      ['en', 'ltr'],
      ['ar', 'rtl'],
    ]) {
      await clinic.owner.patch('', { language });
      await expect(page.getByRole('main')).toHaveCSS('direction', direction);
      for (const [device, viewport] of Object.entries(VIEWPORTS)) {
        await page.setViewportSize(viewport);
        await auditScreen(page, `lobby-${device}-${language}-${doctorCount}`);
        await expect(tiles).toHaveCount(doctorCount);
        await expect(device === 'tv' ? tiles.last() : tiles.first()).toBeInViewport({ ratio: 1 });
        await expect.poll(() => listOverflowingTexts(page)).toEqual([]);
      }
    }
  });

test('no text overflows its tile in Hindi, Spanish or French', async ({
  server,
  clinic,
  openDevice,
}) => {
  await addDoctors(server, clinic, 12);
  const page = await openDevice(`/lobby/${clinic.id}`, TV);
  await expect(getNowServing(page)).toBeVisible();
  for (const language of ['hi', 'es', 'fr']) {
    await clinic.owner.patch('', { language });
    await expect(page.getByRole('main')).toHaveAttribute('lang', language);
    await auditScreen(page, `lobby-tv-${language}-12`);
    await expect.poll(() => listOverflowingTexts(page)).toEqual([]);
  }
});

test('a lobby of 14 pages by itself, and turns to the page of a call', async ({
  server,
  clinic,
  openDevice,
}) => {
  const [schedule] = await addDoctors(server, clinic, 14);
  const page = await openDevice(`/lobby/${clinic.id}`, TV);
  await getText(page, 'Page 1 of 2').click();
  await expect(getText(page, 'Page 2 of 2')).toBeVisible();
  await expect(getGroup(page, 'Dr Zara Khan')).toBeInViewport({ ratio: 1 });

  await callNext(clinic, schedule);
  await expect(getNowServing(page)).toHaveText('Please go in189');
  await expect(page.getByRole('heading', { level: 2 })).toHaveCount(7);
  await auditScreen(page, 'lobby-tv-en-14');

  await clinic.owner.patch('', { language: 'ar' });
  for (const [device, viewport] of Object.entries(VIEWPORTS)) {
    await page.setViewportSize(viewport);
    const { nowServingAppointment } = await callNext(clinic, schedule);
    await expect(page.getByRole('status')).toHaveText(
      `الرقم ${nowServingAppointment.token}، الغرفة 3`,
    );
    await auditScreen(page, `lobby-${device}-ar-14`);
  }
  await expect(page.getByRole('heading', { level: 2 })).toHaveCount(14);
});
