import type { Profile } from './routes';

export function getDisplayName({ business, name, email, phone }: Profile): string {
  return business?.name ?? name ?? email ?? phone ?? '';
}
