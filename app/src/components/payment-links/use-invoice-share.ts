import { paymentLinkRoutes } from '@bekal/core/payment-links/routes';
import type { PaymentLink } from '@bekal/core/payment-links/schemas';
import { useMutation } from '@tanstack/react-query';
import type { ApiAction } from '@/hooks/use-api-action';
import { useLanguage } from '@/hooks/use-format';
import { findRefusal } from '@/services/api/problem';
import { useServices } from '@/services/services';
import { showError } from '@/services/toast';
import { buildInvoiceHtml } from './invoice-html';

/** Shares the server's PDF. If the server is unreachable or fails, the device prints the invoice. */
export function useInvoiceShare(): ApiAction<PaymentLink> {
  const { api, device } = useServices();
  const language = useLanguage();
  const { mutate, isPending, error } = useMutation({
    async mutationFn(link: PaymentLink) {
      const file = await api
        .downloadFile(
          paymentLinkRoutes.downloadInvoice,
          { params: { id: link.id } },
          `${link.invoiceNo}.pdf`,
        )
        .catch((failure: unknown) => {
          if (findRefusal(failure)) throw failure;
          return null;
        });
      if (file) await device.files.shareFile(file);
      else await device.files.printHtml(buildInvoiceHtml(link, language));
    },
    onError: (failure) => showError(failure),
  });
  return { run: (link) => mutate(link), isPending, error };
}
