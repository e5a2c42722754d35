import { registerRootComponent } from 'expo';
import { httpClient } from '../api/client';
import { bindPushToSession } from '../push/pushSettings';
import { ServicesContext, type AppServices } from './appServices';
import { loadRoutes } from './loadRoutes';

export function registerApp(services: AppServices): void {
  httpClient.defaults.baseURL = `${services.apiUrl}/api`;
  bindPushToSession(services.push);
  loadRoutes((Routes) =>
    registerRootComponent(() => (
      <ServicesContext value={services}>
        <Routes />
      </ServicesContext>
    )),
  );
}
