/** Whether `pathname` is one of the routes in `patient-app/`. */
export function isPatientPage(pathname: string): boolean {
  return /^\/(board\/[^/]+|lobby|ticket)\/[^/]+$/.test(pathname);
}
