import type { Rupiah } from '@bekal/core/money/rupiah';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Hero } from '@/components/ui/Hero';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import type { Stat } from '@/components/ui/Stats';
import { Touchable } from '@/components/ui/Touchable';
import { SIZES } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { openScreen } from '@/navigation/actions';
import { updatePreferences, usePreferences } from '@/store/preferences';

const HIDDEN_AMOUNT = 'Rp\u00a0••••';

interface AccountHeroProps {
  balance: Rupiah;
  /** Their values are hidden with the balance. */
  stats?: Stat[];
  /** Shown beside Send. */
  secondaryAction: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>;
}

export function AccountHero({ balance, stats, secondaryAction }: AccountHeroProps): ReactNode {
  const { t } = useTranslation('account');
  const { formatRupiah } = useFormat();
  const isHidden = usePreferences((state) => state.isBalanceHidden);
  const visibilityToggle = (
    <Touchable
      label={t(isHidden ? 'showBalances' : 'hideBalances')}
      onPress={() => updatePreferences({ isBalanceHidden: !isHidden })}
      style={styles.toggle}
    >
      <Icon name={isHidden ? 'eye-off-outline' : 'eye-outline'} color="heroLabel" />
    </Touchable>
  );
  return (
    <Hero
      label={t('balance')}
      amount={isHidden ? HIDDEN_AMOUNT : formatRupiah(balance)}
      accessory={visibilityToggle}
      stats={isHidden ? stats?.map((stat) => ({ ...stat, value: HIDDEN_AMOUNT })) : stats}
    >
      <Row>
        <Button
          fills
          isCompact
          variant="accent"
          icon="paper-plane"
          label={t('send')}
          onPress={() => openScreen('SendMoney')}
        />
        <Button fills isCompact variant="overlay" {...secondaryAction} />
      </Row>
    </Hero>
  );
}

const styles = StyleSheet.create({
  toggle: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    margin: -12,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
