import { createContext, use } from 'react';
import type { CrashReporter } from '../crash/crashReporter';
import type { PushService } from '../push/pushService';
import type { RealtimeService } from '../realtime/realtimeService';

/** What an entry point or a test hands to the app. */
export interface AppServices {
  /** The server's origin, without `/api`. */
  apiUrl: string;
  realtime: RealtimeService;
  push: PushService;
  crashReporter: CrashReporter | null;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
