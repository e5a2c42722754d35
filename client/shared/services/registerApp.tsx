import './zodConfig';
import { registerRootComponent } from 'expo';
import { httpClient } from '../api/client';
import { AppRoot } from './AppRoot';
import type { AppServices } from './appServices';

export function registerApp(services: AppServices): void {
  httpClient.defaults.baseURL = `${services.apiUrl}/api`;
  registerRootComponent(() => <AppRoot services={services} />);
}
