import type { TransferTerms } from '@bekal/core/transfers/inputs';
import { transferRoutes } from '@bekal/core/transfers/routes';
import { checkPayeeConfirmation } from '@bekal/core/transfers/rules';
import type { Payee } from '@bekal/core/transfers/schemas';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { BeneficiaryHeader } from '@/components/transfers/BeneficiaryHeader';
import {
  getTermsDraftKey,
  setDraftPayee,
  useDraftGeneration,
} from '@/components/transfers/transfer-draft';
import { TransferForm, type FormMode } from '@/components/transfers/TransferForm';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { useApiAction } from '@/hooks/use-api-action';
import { useApiQuery } from '@/hooks/use-api-query';
import { useMoneyAction } from '@/hooks/use-money-action';
import { describeError } from '@/i18n/errors';
import { replaceScreen, returnToScreen } from '@/navigation/actions';
import type { ScreenProps } from '@/navigation/params';
import { storeResponse } from '@/services/api/query-cache';
import { useServices } from '@/services/services';
import { getServerNow } from '@/store/connection';

/** Asks the bank for the name again if the last lookup has expired, and describes the result. */
function usePayeeConfirmation(payee: Payee): { isConfirmed: boolean; header: ReactNode } {
  const { t } = useTranslation(['transfers', 'common']);
  const [previousName] = useState(payee.accountName);
  const lookup = useApiAction(transferRoutes.lookUpPayee, { onError: null });
  const runLookup = (): void =>
    lookup.run({ body: { bankCode: payee.bankCode, accountNo: payee.accountNo } });
  const isConfirmed = !checkPayeeConfirmation(payee.confirmedAt, getServerNow());
  const handleExpiry = useEffectEvent(runLookup);
  useEffect(() => {
    if (!isConfirmed) handleExpiry();
  }, [isConfirmed]);

  const pill = isConfirmed ? (
    <Pill label={t('payees.confirmed')} tone="good" />
  ) : (
    <Pill label={t('payees.checking')} tone="info" />
  );
  const header = (
    <>
      <BeneficiaryHeader beneficiary={payee} accessory={!lookup.error && pill} />
      {lookup.error && (
        <Notice
          tone="bad"
          message={describeError(lookup.error)}
          action={{ label: t('common:retry'), onPress: runLookup }}
        />
      )}
      {previousName !== payee.accountName && (
        <Notice tone="waiting" message={t('payees.nameChanged', { previousName })} />
      )}
    </>
  );
  return { isConfirmed, header };
}

function PayeeTransferForm({ payee, mode }: { payee: Payee; mode: FormMode }): ReactNode {
  const { t } = useTranslation('transfers');
  const { queryClient } = useServices();
  const { isConfirmed, header } = usePayeeConfirmation(payee);
  const draftKey = getTermsDraftKey(payee.id);
  const draftGeneration = useDraftGeneration(payee.id);
  useEffect(() => setDraftPayee(payee), [payee]);

  const createTransfer = useMoneyAction(transferRoutes.createTransfer, {
    draftKey,
    target: { type: 'transfer', id: null },
    onSuccess(transfer) {
      const params = { id: transfer.id };
      storeResponse(queryClient, transferRoutes.getTransfer, { params }, transfer);
      // The receipt replaces every screen of the flow, so Back cannot reach a finished form.
      returnToScreen('SendMoney');
      replaceScreen('Transfer', params);
    },
  });

  function submitTerms(terms: TransferTerms): void {
    const { bankCode, accountNo, accountName } = payee;
    const { amount, scheduledAt } = terms;
    createTransfer(
      { body: { ...terms, bankCode, accountNo, accountName } },
      t(scheduledAt ? 'summaries.schedule' : 'summaries.send', {
        amount,
        accountName,
        scheduledAt,
      }),
    );
  }

  return (
    <TransferForm
      key={draftGeneration}
      payeeId={payee.id}
      payeeHeader={header}
      draftKey={draftKey}
      mode={mode}
      isSubmitDisabled={!isConfirmed}
      onSubmit={submitTerms}
    />
  );
}

export function SendToPayeeScreen({
  params: { id, mode = 'quick' },
}: ScreenProps<'SendToPayee'>): ReactNode {
  const { t } = useTranslation('transfers');
  const query = useApiQuery(transferRoutes.getPayee, { params: { id } }, { savesOffline: true });
  if (!query.data) return <Screen title={t('send.title')} query={query} />;
  return <PayeeTransferForm key={id} payee={query.data} mode={mode} />;
}
