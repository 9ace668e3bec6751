import { goldRoutes } from '@bekal/core/gold/routes';
import type { GoldQuote, GoldTrade } from '@bekal/core/gold/schemas';
import { getPricePerGram, type GoldOrder } from '@bekal/core/gold/trades';
import type { Rupiah } from '@bekal/core/money/rupiah';
import { useEffect, useState } from 'react';
import { useMoneyAction } from '@/hooks/use-money-action';
import { dismissPinPrompt, replacePromptedInput } from '@/services/money/pin-prompt';

interface ConfirmationOptions {
  order: GoldOrder;
  quote: GoldQuote | undefined;
  /** The price per gram that the amount step showed. */
  estimatedPrice: Rupiah;
  draftKey: string;
  onTraded: (trade: GoldTrade) => void;
}

interface TradeConfirmation {
  /** Set while the quote differs from the price that the user last went ahead with. */
  priceMove: { oldPrice: Rupiah; newPrice: Rupiah } | null;
  /** True if the server refused the last confirmation because its quote had expired. */
  wasQuoteExpired: boolean;
  confirmTrade: (summary: string) => void;
}

/**
 * Asks for the PIN and sends the trade. If the quote is renewed while the prompt is open, the
 * prompt continues with the new quote at an unchanged price, and closes at any other.
 */
export function useTradeConfirmation({
  order,
  quote,
  estimatedPrice,
  draftKey,
  onTraded,
}: ConfirmationOptions): TradeConfirmation {
  const [acceptedPrice, setAcceptedPrice] = useState(estimatedPrice);
  const [wasQuoteExpired, setWasQuoteExpired] = useState(false);
  const quotedPrice = quote ? getPricePerGram(order.side, quote) : acceptedPrice;
  const hasPriceMoved = quotedPrice !== acceptedPrice;
  const tradeGold = useMoneyAction(goldRoutes.tradeGold, {
    target: { type: 'gold', id: null },
    draftKey,
    onSuccess: onTraded,
    onRefusal({ code }) {
      const isExpired = code === 'gold_quote_expired';
      setWasQuoteExpired(isExpired);
      return isExpired;
    },
  });

  useEffect(() => {
    if (!quote) return;
    if (hasPriceMoved) dismissPinPrompt(goldRoutes.tradeGold);
    else replacePromptedInput(goldRoutes.tradeGold, { body: { ...order, quoteId: quote.id } });
  }, [order, quote, hasPriceMoved]);

  return {
    priceMove: hasPriceMoved ? { oldPrice: acceptedPrice, newPrice: quotedPrice } : null,
    wasQuoteExpired,
    confirmTrade(summary) {
      if (!quote) return;
      setAcceptedPrice(quotedPrice);
      setWasQuoteExpired(false);
      tradeGold({ body: { ...order, quoteId: quote.id } }, summary);
    },
  };
}
