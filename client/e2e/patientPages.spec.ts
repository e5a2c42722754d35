import { expect, getButton, getText, test } from './support';

const MAX_SCRIPT_BYTES = 500_000;

test('a board loads one icon font and at most 500 kB of immutable JavaScript, and leads back to the app', async ({
  clinic,
  openDevice,
}) => {
  await clinic.addSchedule();
  const page = await openDevice('/api/health');
  const responses = [];
  page.on('response', (response) => responses.push(response));
  await page.goto(`/board/${clinic.id}/${clinic.doctor.id}`);
  await expect(getText(page, 'Dr Anika Rao')).toBeVisible();
  await expect
    .poll(() => responses.filter((response) => response.url().endsWith('.ttf')).length)
    .toBe(1);

  let byteCount = 0;
  for (const script of responses.filter((response) => response.url().endsWith('.js'))) {
    // Browsers accept only gzip over plain HTTP, and it is the larger encoding.
    const headers = (
      await page.request.get(script.url(), { headers: { 'Accept-Encoding': 'gzip' } })
    ).headers();
    expect(headers).toMatchObject({
      'content-encoding': 'gzip',
      'cache-control': expect.stringContaining('immutable'),
    });
    byteCount += Number(headers['content-length']);
  }
  expect(byteCount).toBeGreaterThan(0);
  expect(byteCount).toBeLessThanOrEqual(MAX_SCRIPT_BYTES);

  await getButton(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Browse' })).toBeVisible();
});
