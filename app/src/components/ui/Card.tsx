import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { RADII, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/use-palette';
import { Divider } from './Layout';
import { Touchable } from './Touchable';

export function Card({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().card}>{children}</View>;
}

interface CardButtonProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  children: ReactNode;
}

export function CardButton({ isSelected, ...props }: CardButtonProps): ReactNode {
  const styles = useStyles();
  return <Touchable {...props} style={[styles.card, isSelected && styles.selected]} />;
}

/** A card of `ListRow`s with a divider between each two. */
export function RowCard({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.rows]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** One row of a `RowCard` whose rows are rendered separately, as in a virtualized list. */
export function RowCardSegment({
  isFirst,
  isLast,
  children,
}: {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

/** A tinted panel inside a card. */
export function Inset({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().inset}>{children}</View>;
}

const useStyles = createStyles((palette) => ({
  card: {
    gap: SPACING.medium,
    padding: SPACING.card,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  selected: { borderWidth: 2, padding: SPACING.card - 1, borderColor: palette.primary },
  rows: { gap: 0, paddingVertical: SPACING.tiny },
  segment: {
    paddingHorizontal: SPACING.card,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  firstSegment: {
    paddingTop: SPACING.tiny,
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastSegment: {
    paddingBottom: SPACING.tiny,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  inset: {
    gap: SPACING.small,
    padding: SPACING.medium,
    borderRadius: RADII.control,
    backgroundColor: palette.inset,
  },
}));
