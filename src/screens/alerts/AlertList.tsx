import { useIsFocused } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { EventList } from '@/alerts/eventList';
import { AlertService } from '@/monitor/alertService';
import { Banner } from '@/ui/Banner';
import { EmptyState, Loading } from '@/ui/EmptyState';
import { CONTENT_COLUMN } from '@/ui/Screen';
import { space } from '@/ui/tokens';
import { useLocale } from '@/ui/useLocale';
import { useCore, useService } from '../useCore';
import { useWatched } from '../useWatched';
import { AlertRow } from './AlertRow';

/** Follows the stored events while the user can see them, and marks them as read. */
function useEventList() {
  const { store } = useCore();
  const alerts = useService(AlertService);
  const [list] = useState(() => new EventList(store));
  const focused = useIsFocused();
  const { inFront, revision } = useWatched(() => ({
    inFront: alerts.inFront,
    revision: store.revision('alert_events'),
  }));
  const visible = focused && inFront;
  const wasVisible = useRef(false);

  useEffect(() => {
    const sameVisit = wasVisible.current;
    wasVisible.current = visible;
    if (!visible) return;
    list
      .refresh(sameVisit)
      .then(() => (wasVisible.current && !list.failed ? alerts.markAllRead() : undefined))
      // The store shows a failed write itself, and the alerts stay unread.
      .catch(() => {});
  }, [visible, revision, list, alerts]);
  return list;
}

export const AlertList = observer(function AlertList({ header }: { header: ReactNode }) {
  const { t } = useLocale();
  const list = useEventList();
  const { events, failed } = list;
  const retry = { label: t('common.retry'), onPress: () => void list.refresh(true) };
  const empty = events ? (
    <EmptyState icon="bell" title={t('alerts.empty')} hint={t('alerts.emptyHint')} />
  ) : (
    <Loading />
  );

  return (
    <FlatList
      testID="alert-list"
      data={events}
      keyExtractor={({ serial }) => String(serial)}
      renderItem={({ item, index }) => <AlertRow event={item} first={index === 0} last={item === events?.at(-1)} />}
      onEndReached={() => void (events?.length && list.loadMore())}
      onEndReachedThreshold={3}
      windowSize={7}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {failed && <Banner kind="error" text={t('alerts.loadFailed')} action={retry} />}
          <View />
        </View>
      }
      ListEmptyComponent={failed ? null : <View style={styles.empty}>{empty}</View>}
    />
  );
});

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, flexGrow: 1, paddingTop: space.m },
  // Its last, empty child puts a gap below the banners only when there are any.
  header: { gap: space.m },
  empty: { flexGrow: 1, justifyContent: 'center' },
});
