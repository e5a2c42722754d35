import './zodConfig';
import { registerRootComponent } from 'expo';
import { httpClient } from '../api/client';
import { bindPushToSession } from '../push/pushSettings';
import { AppRoot } from './AppRoot';
import type { AppServices } from './appServices';

export function registerApp(services: AppServices): void {
  httpClient.defaults.baseURL = `${services.apiUrl}/api`;
  bindPushToSession(services.push);
  registerRootComponent(() => <AppRoot services={services} />);
}
