import { ACCESS } from '@bekal/core/api/access';
import { CardTopUpScreen, CardWithdrawalScreen } from '@/screens/business/cards/CardAmountScreens';
import { CardListScreen } from '@/screens/business/cards/CardListScreen';
import { CardScreen } from '@/screens/business/cards/CardScreen';
import { NewCardScreen } from '@/screens/business/cards/NewCardScreen';
import type { ScreenDefinitions } from '../params';

declare module '../params' {
  interface ScreenParams {
    Cards: undefined;
    NewCard: undefined;
    Card: { id: string };
    CardTopUp: { id: string };
    CardWithdrawal: { id: string };
  }
}

const access = ACCESS.verifiedBusiness;

export const cardsScreens = {
  Cards: { component: CardListScreen, path: 'cards', access },
  NewCard: { component: NewCardScreen, path: 'cards/new', access },
  Card: { component: CardScreen, path: 'cards/:id', access },
  CardTopUp: { component: CardTopUpScreen, path: 'cards/:id/top-up', access },
  CardWithdrawal: { component: CardWithdrawalScreen, path: 'cards/:id/move-back', access },
} satisfies Partial<ScreenDefinitions>;
