import type { Route, UntypedRouteInput } from '@bekal/core/api/route';
import { pinRoutes } from '@bekal/core/pin/routes';
import type { RefusalBody } from '@bekal/core/refusals/refusal';
import { v4 as generateUuid } from 'uuid';
import { create } from 'zustand';
import { describeError } from '@/i18n/errors';
import { i18n } from '@/i18n/i18n';
import { openTarget } from '@/navigation/targets';
import { saveDraft, savePendingRequest, useUserData, type PendingRequest } from '@/store/user-data';
import { findRefusal } from '../api/problem';
import type { Services } from '../services';
import { showConfirmation } from '../toast';

export interface MoneyAction extends Omit<PendingRequest, 'idempotencyKey'> {
  route: Route;
  input: UntypedRouteInput;
  onSuccess: (response: unknown) => void;
  /** Returns true if it handled the refusal, which closes the sheet instead of showing it. */
  onRefusal: (refusal: RefusalBody) => boolean;
}

type FlowStep =
  | { name: 'pin'; errorMessage?: string }
  | { name: 'processing'; errorMessage?: string }
  | { name: 'refused'; refusal: RefusalBody };

interface MoneyFlowState {
  isOpen: boolean;
  isBusy: boolean;
  step: FlowStep;
  summary: string;
  /** Null while the sheet resolves a request whose screen is gone, as after a restart. */
  action: MoneyAction | null;
}

/** The state of the one sheet through which every money action passes. */
export const useMoneyFlow = create<MoneyFlowState>(() => ({
  isOpen: false,
  isBusy: false,
  step: { name: 'pin' },
  summary: '',
  action: null,
}));

export function closeMoneyFlow(): void {
  if (!useMoneyFlow.getState().isBusy) useMoneyFlow.setState({ isOpen: false, action: null });
}

async function handleSuccess(
  { queryClient }: Services,
  { summary, target, draftKey }: Omit<PendingRequest, 'idempotencyKey'>,
  response: unknown,
): Promise<void> {
  if (draftKey) saveDraft(draftKey, undefined);
  await savePendingRequest(null);
  const { action } = useMoneyFlow.getState();
  useMoneyFlow.setState({ isOpen: false, isBusy: false, action: null });
  void queryClient.invalidateQueries();
  if (action) {
    action.onSuccess(response);
    return;
  }
  showConfirmation(i18n.t('money:completed', { summary }));
  if (target) openTarget({ type: target.type, id: target.id ?? (response as { id: string }).id });
}

async function handleRefusal({ queryClient }: Services, refusal: RefusalBody): Promise<void> {
  await savePendingRequest(null);
  if (refusal.code === 'pin_incorrect' || refusal.code === 'pin_locked') {
    useMoneyFlow.setState({ isBusy: false, step: { name: 'pin', errorMessage: refusal.message } });
    return;
  }
  void queryClient.invalidateQueries();
  const isHandled = useMoneyFlow.getState().action?.onRefusal(refusal);
  useMoneyFlow.setState(
    isHandled
      ? { isBusy: false, isOpen: false, action: null }
      : { isBusy: false, step: { name: 'refused', refusal } },
  );
}

/** Asks the server what became of the pending request, and finishes the flow with its answer. */
export async function resolvePendingRequest(services: Services): Promise<void> {
  const { pendingRequest } = useUserData.getState();
  if (!pendingRequest || useMoneyFlow.getState().isBusy) return;
  useMoneyFlow.setState({
    isOpen: true,
    isBusy: true,
    step: { name: 'processing' },
    summary: pendingRequest.summary,
  });
  try {
    const { statusCode, body } = await services.api.callRoute(pinRoutes.resolveMoneyRequest, {
      params: { key: pendingRequest.idempotencyKey },
    });
    if (statusCode === 200) await handleSuccess(services, pendingRequest, body);
    else await handleRefusal(services, body as RefusalBody);
  } catch (error) {
    useMoneyFlow.setState({
      isBusy: false,
      step: { name: 'processing', errorMessage: describeError(error) },
    });
  }
}

/** Opens the PIN prompt. An unresolved earlier request is resolved instead, so it cannot be paid twice. */
export function startMoneyFlow(services: Services, action: MoneyAction): void {
  if (useMoneyFlow.getState().isOpen) return;
  if (useUserData.getState().pendingRequest) void resolvePendingRequest(services);
  else
    useMoneyFlow.setState({ isOpen: true, step: { name: 'pin' }, summary: action.summary, action });
}

export async function submitPin(services: Services, pin: string, pinSalt: string): Promise<void> {
  const { action, isBusy } = useMoneyFlow.getState();
  if (!action || isBusy) return;
  useMoneyFlow.setState({ isBusy: true, step: { name: 'pin' } });

  const { summary, target, draftKey } = action;
  let response: unknown;
  try {
    const pinHash = await services.device.hashPin(pin, pinSalt);
    const idempotencyKey = action.route.kind === 'money' ? generateUuid() : undefined;
    // The key is on disk before the request leaves, so a crash cannot lose track of it.
    if (idempotencyKey) await savePendingRequest({ idempotencyKey, summary, target, draftKey });
    response = await services.api.callRoute(action.route, action.input, {
      pinHash,
      idempotencyKey,
    });
  } catch (error) {
    const refusal = findRefusal(error);
    if (refusal) {
      await handleRefusal(services, refusal);
    } else {
      const isOutcomeUnknown = useUserData.getState().pendingRequest !== null;
      useMoneyFlow.setState({
        isBusy: false,
        step: isOutcomeUnknown
          ? { name: 'processing' }
          : { name: 'pin', errorMessage: describeError(error) },
      });
    }
    return;
  }
  await handleSuccess(services, action, response);
}
