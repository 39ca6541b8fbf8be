import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { observer } from 'mobx-react-lite';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AlertService } from '@/monitor/alertService';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { themedStyles } from '@/ui/theme';
import { CONTENT_WIDTH, radius, space } from '@/ui/tokens';
import { Touch } from '@/ui/Touch';
import { useLocale } from '@/ui/useLocale';
import { useAlertTaps } from '../alerts/useAlertTaps';
import { useService } from '../useCore';

const TABS = [
  { route: 'index', name: 'dashboard', icon: 'gauge' },
  { route: 'health', name: 'health', icon: 'heartbeat' },
  { route: 'history', name: 'history', icon: 'chart-line' },
  { route: 'alerts', name: 'alerts', icon: 'bell' },
] as const;

const MOST_SHOWN_UNREAD = 99;
/** Back leads from a graph to the finding or alert that opened it. A browser's history keeps every visit. */
const BACK = Platform.OS === 'web' ? 'fullHistory' : 'history';

const TabBar = observer(function TabBar({ state, navigation }: BottomTabBarProps) {
  const { t, number } = useLocale();
  const styles = useStyles();
  const { unreadCount } = useService(AlertService);
  return (
    <View style={[styles.bar, { paddingBottom: useSafeAreaInsets().bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ route, name, icon }) => {
          const selected = state.routes[state.index]?.name === route;
          const color = selected ? 'text' : 'muted';
          const tab = t(`tabs.${name}`);
          const count = name === 'alerts' ? unreadCount : 0;
          return (
            <Touch
              key={route}
              role="tab"
              testID={`tab-${name}`}
              aria-selected={selected}
              aria-label={count > 0 ? t('shell.unread', { tab, count }) : tab}
              onPress={() => navigation.navigate(route)}
              style={styles.tab}
            >
              {selected && <View style={styles.marker} />}
              <Icon name={icon} size={24} color={color} filled={selected} />
              <Text variant="micro" color={color} center>
                {tab}
              </Text>
              {/* After the name, as it is spoken. */}
              {count > 0 && (
                <View testID="unread-badge" style={styles.badge}>
                  <Text variant="micro" color="onFill" center>
                    {count > MOST_SHOWN_UNREAD ? `${number(MOST_SHOWN_UNREAD)}+` : number(count)}
                  </Text>
                </View>
              )}
            </Touch>
          );
        })}
      </View>
    </View>
  );
});

export function TabsLayout() {
  useAlertTaps();
  return <Tabs backBehavior={BACK} tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }} />;
}

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.panel, borderTopWidth: 1, borderTopColor: colors.line },
  tabs: { flexDirection: 'row', alignSelf: 'center', width: '100%', maxWidth: CONTENT_WIDTH },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 10, paddingBottom: space.s },
  marker: {
    position: 'absolute',
    top: -3,
    width: 32,
    height: 6,
    borderRadius: radius.round,
    backgroundColor: colors.text,
  },
  badge: {
    position: 'absolute',
    top: 5,
    start: '50%',
    minWidth: 18,
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    borderRadius: radius.round,
    backgroundColor: colors.high,
  },
}));
