import type { Feature } from '../../feature';
import { messageDeliverySweep } from './outbox';

export const messagesFeature: Feature = { sweeps: [messageDeliverySweep] };
