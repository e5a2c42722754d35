import { getField, getGroup } from './locators';

export const getRowField = (page, rowNumber, label) =>
  getField(getGroup(page, `Row ${rowNumber}`), label);
export const getSummaryHeading = (page) => page.getByRole('heading', { name: /created$/ });

export async function listAppointments(clinic, schedule) {
  return (await clinic.owner.get(`/schedules/${schedule.id}`)).appointments;
}

/** Lets the server commit the request, then drops its response. */
export async function dropResponse(route) {
  await route.fetch();
  await route.abort('connectionreset');
}

/** Passes the page's first booking requests to `handlers`. Returns the live list of keys sent. */
export async function interceptBookings(page, ...handlers) {
  const idempotencyKeys = [];
  await page.route('**/schedules/*/appointments', (route) => {
    const handleRoute = handlers[idempotencyKeys.length];
    idempotencyKeys.push(route.request().headers()['idempotency-key']);
    return handleRoute ? handleRoute(route) : route.continue();
  });
  return idempotencyKeys;
}
