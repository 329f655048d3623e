import {
  NavigationContainerRefContext,
  type Route,
} from '@react-navigation/native';
import {useContext, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useCities, useProfile} from '../context/AccountContext';
import {usePreferences} from '../context/PreferencesContext';
import {useServices} from '../context/ServicesContext';
import {useSession} from '../context/SessionContext';
import {useStore} from '../context/useStore';
import {buildNotification, buildReminders} from '../i18n/notifications';
import {parseLink} from '../utils/parseLink';
import {useIsForeground} from './useIsForeground';
import {useNights} from './useNights';
import {usePermission} from './usePermission';
import {useStructuralSharing} from './useStructuralSharing';

/** Registers the installation at each connection, so a failed attempt is repeated. */
export function usePushRegistration(): void {
  const {api, connection} = useSession();
  const [{installationId}] = usePreferences();
  const isConnected = useStore(connection.status) === 'connected';
  useEffect(() => {
    if (isConnected) {
      api
        .request('PUT /me/push-token', {body: {token: installationId}})
        .catch(() => undefined);
    }
  }, [api, installationId, isConnected]);
}

/** Shows each notification from the server, unless its screen is already open. */
export function useReceivedNotifications(): void {
  const {i18n} = useTranslation();
  const {notifier} = useServices();
  const {receivedNotifications, settings} = useSession();
  const navigationContainer = useContext(NavigationContainerRefContext);
  const isForeground = useIsForeground();

  useEffect(() => {
    function showNotifications(): void {
      const queue = receivedNotifications.getValue();
      if (queue.length === 0) {
        return;
      }
      receivedNotifications.setValue([]);
      settings.update({notifiedAt: queue.at(-1)?.createdAt});
      const openRoute = isForeground
        ? navigationContainer?.getCurrentRoute()
        : undefined;
      queue
        .map(received => buildNotification(i18n, received))
        .filter(({url}) => !isLinkTarget(openRoute, url))
        .forEach(notification =>
          notifier
            .show(notification)
            .catch(error =>
              console.warn('showing a notification failed', error),
            ),
        );
    }
    showNotifications();
    return receivedNotifications.subscribe(showNotifications);
  }, [
    i18n,
    isForeground,
    navigationContainer,
    notifier,
    receivedNotifications,
    settings,
  ]);
}

/** Keeps the scheduled reminders in step with the user's nights and switches. */
export function useScheduledReminders(): void {
  const {i18n} = useTranslation();
  const {notifier, clock} = useServices();
  const profile = useProfile();
  const cities = useCities();
  const groups = useNights().data;
  const isPermitted = usePermission('notifications').state === 'granted';

  const nights = groups && [...groups.live, ...groups.upcoming, ...groups.past];
  const reminders = useStructuralSharing(
    nights &&
      cities
        .flatMap(city =>
          nights
            .filter(night => night.city === city.id)
            .flatMap(night => buildReminders(i18n, night, city, profile)),
        )
        .filter(reminder => reminder.time > clock.now()),
  );

  useEffect(() => {
    if (isPermitted && reminders) {
      notifier
        .replaceReminders(reminders)
        .catch(error => console.warn('scheduling reminders failed', error));
    }
  }, [isPermitted, notifier, reminders]);
}

function isLinkTarget(
  route: Route<string, object | undefined> | undefined,
  url: string,
): boolean {
  const link = parseLink(url);
  if (link?.type !== 'night') {
    return route?.name === 'InviteInbox' || route?.name === 'Nights';
  }
  const screen = link.billId ? 'Bills' : (link.screen ?? 'NightDetail');
  const params = route?.params ?? {};
  return (
    route?.name === screen &&
    'nightId' in params &&
    params.nightId === link.nightId
  );
}
