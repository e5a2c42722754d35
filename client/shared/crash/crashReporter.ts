export interface CrashReporter {
  /** Reports an error that an error boundary caught. Uncaught ones are reported automatically. */
  reportError: (error: Error) => void;
  /** `routePattern` has placeholders, as in `ticket/[ticketCode]`, and never their values. */
  setRoutePattern: (routePattern: string) => void;
}
