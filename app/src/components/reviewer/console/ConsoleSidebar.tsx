import { useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { BrandLogo } from '@/components/ui/Brand';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { createStyles } from '@/hooks/use-palette';
import { navigationRef, openScreen } from '@/navigation/actions';
import { parseLoanQueue } from '../queue/loan-queues';
import { useQueueSummaries } from '../queue/use-queue-summaries';
import { ACCOUNT_ITEMS, SIDEBAR_ITEMS, WORK_ITEMS, type SidebarItem } from './sidebar-items';

function subscribeToNavigation(listener: () => void): () => void {
  return navigationRef.addListener('state', listener);
}

function findActiveItem(): SidebarItem | undefined {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  const queue = parseLoanQueue(route?.params);
  return SIDEBAR_ITEMS.find(
    ({ screen, detailScreens = [], loanQueues }) =>
      [screen, ...detailScreens].some((name) => name === route?.name) &&
      (loanQueues?.includes(queue) ?? true),
  );
}

interface SidebarLinkProps {
  item: SidebarItem;
  itemCount: number | undefined;
  isActive: boolean;
}

function SidebarLink({ item, itemCount, isActive }: SidebarLinkProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('review');
  const { formatNumber } = useFormat();
  const label = t(`sections.${item.labelKey}`);
  const countText = itemCount ? formatNumber(itemCount) : null;
  const color = isActive ? 'onHero' : 'heroLabel';
  return (
    <Touchable
      label={countText ? `${label}, ${countText}` : label}
      aria-current={isActive ? 'page' : undefined}
      onPress={() => openScreen(item.screen, item.loanQueues && { queue: item.loanQueues[0] })}
      style={[styles.link, isActive && styles.activeLink]}
    >
      <Icon name={item.icon} color={color} />
      <Text variant="strong" color={color} style={styles.fill}>
        {label}
      </Text>
      <Text color="onHero" isTabular>
        {countText}
      </Text>
    </Touchable>
  );
}

export function ConsoleSidebar(): ReactNode {
  const styles = useStyles();
  const summaries = useQueueSummaries().data;
  const activeItem = useSyncExternalStore(subscribeToNavigation, findActiveItem);

  function renderLink(item: SidebarItem): ReactNode {
    return (
      <SidebarLink
        key={item.labelKey}
        item={item}
        itemCount={item.countedQueue && summaries?.[item.countedQueue].itemCount}
        isActive={item === activeItem}
      />
    );
  }

  return (
    <SafeAreaView role="navigation" edges={['top', 'bottom', 'left']} style={styles.sidebar}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.logo}>
          <BrandLogo />
        </View>
        {WORK_ITEMS.map(renderLink)}
        <View style={styles.fill} />
        {ACCOUNT_ITEMS.map(renderLink)}
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStyles((palette) => ({
  sidebar: { width: 230, backgroundColor: palette.brand },
  content: { flexGrow: 1, gap: SPACING.tiny, padding: 14 },
  logo: { padding: SPACING.medium, paddingBottom: SPACING.large },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.medium,
    borderRadius: RADII.control,
  },
  activeLink: { backgroundColor: palette.heroOverlay },
  fill: { flexGrow: 1 },
}));
