import type { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { createContext, use } from 'react';
import { createApiClient, type ApiClient } from './api/client';
import { installInterceptors } from './api/interceptors';
import { createQueryClient } from './api/query-cache';
import type { Device } from './device/device';
import { createSessionService, type SessionService } from './session';

export interface Services {
  api: ApiClient;
  device: Device;
  queryClient: QueryClient;
  session: SessionService;
}

export function createServices(device: Device, http: AxiosInstance): Services {
  const api = createApiClient(http);
  const queryClient = createQueryClient();
  const session = createSessionService(api, device, queryClient);
  installInterceptors(http, session.refreshTokens);
  return { api, device, queryClient, session };
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}
