import { router } from 'expo-router';
import { useEffect } from 'react';
import { graphLink, tappedAlert } from '@/alerts/graphLink';
import { notifier } from '@/alerts/notifier';

/** Opens the graph of a tapped notification, including the one that started the app. */
export function useAlertTaps() {
  useEffect(
    () =>
      notifier.onTap((data) => {
        if (!tappedAlert.allows(data)) return;
        // Going to a tab from a screen above the tabs would stack a second set of them.
        if (router.canDismiss()) router.dismissAll();
        router.navigate(graphLink(data));
      }),
    [],
  );
}
