import { create, type AxiosInstance } from 'axios';

const REQUEST_TIMEOUT_MS = 20_000;

export function createHttp(apiUrl: string): AxiosInstance {
  return create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
}
