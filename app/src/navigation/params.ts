import type { Access } from '@bekal/core/api/access';
import type { ComponentType } from 'react';

/**
 * The parameters of each screen. Each file in `screens/` adds its own by declaration merging.
 * They appear in the browser's address, so they are strings and hold nothing sensitive.
 */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface ScreenParams {}

export type ScreenName = keyof ScreenParams;

export interface ScreenProps<Name extends ScreenName> {
  params: ScreenParams[Name];
}

export interface ScreenDefinition<Name extends ScreenName> {
  component: ComponentType<ScreenProps<Name>>;
  /** The address under `/app/`, with `:name` for a required parameter. */
  path: string;
  /** An unverified user who opens a screen that needs verification is led to Verification. */
  access: Access;
}

export type ScreenDefinitions = { [Name in ScreenName]: ScreenDefinition<Name> };
