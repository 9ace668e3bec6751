import { describeFinding } from '@bekal/core/score/findings';
import type { ScoreFactor } from '@bekal/core/score/routes';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat, useLanguage } from '@/hooks/use-format';
import { FINDING_ICONS, getPointsTone } from './appearance';

export function FactorRow({
  factor,
  onPress,
}: {
  factor: ScoreFactor;
  onPress?: () => void;
}): ReactNode {
  const { title, detail } = describeFinding(factor, useLanguage());
  const points = useFormat().formatSignedNumber(factor.points);
  const tone = getPointsTone(factor.points);
  const row = (
    <ListRow
      icon={FINDING_ICONS[factor.finding]}
      tone={tone}
      title={title}
      subtitle={detail}
      trailing={<Pill label={points} tone={tone} />}
    />
  );
  if (!onPress) return row;
  return (
    <Touchable label={[title, detail, points].join(', ')} onPress={onPress}>
      {row}
    </Touchable>
  );
}
