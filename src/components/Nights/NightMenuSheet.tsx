import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSession} from '../../context/SessionContext';
import {getNightTitle} from '../../i18n/labels';
import type {Night} from '../../services/api/generated';
import {buildCalendarFile} from '../../utils/calendar';
import {
  ConfirmSheet,
  ListCard,
  ListRow,
  SheetAction,
  SheetContent,
  useShare,
  useSheet,
  useToast,
} from '../shared';

export function NightMenuSheet({night}: {night: Night}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {openSheet} = useSheet();
  const showToast = useToast();
  const {shareFile} = useShare();
  const {outbox, userId} = useSession();
  const nightId = night.id;
  const isHost = night.hostId === userId;
  const isPlanning = night.state === 'planning';

  function confirmAction(
    action: 'start' | 'end' | 'cancel' | 'leave',
    onConfirm: () => void,
  ): void {
    openSheet(
      <ConfirmSheet
        title={t(`nightMenu.${action}Title`)}
        message={t(`nightMenu.${action}Message`)}
        confirmLabel={t(`nightMenu.${action}`)}
        onConfirm={onConfirm}
      />,
    );
  }

  function shareCalendarFile(): void {
    shareFile({
      name: 'night.ics',
      mimeType: 'text/calendar',
      content: buildCalendarFile(night, getNightTitle(t, night)),
    });
  }

  function clearOwnDrinks(): void {
    for (const stop of night.stops) {
      outbox.enqueue('setOwnDrinks', {nightId, stopId: stop.id, drinks: 0});
    }
    showToast(t('nightMenu.noDrinksDone'));
  }

  function leaveNight(): void {
    navigation.navigate('Tabs', {screen: 'Nights'}, {pop: true});
    outbox.enqueue('removeMember', {nightId, userId});
  }

  return (
    <SheetContent title={getNightTitle(t, night)}>
      <ListCard>
        <SheetAction
          icon="userGroup"
          title={t('members.seeAll')}
          onPress={() => navigation.navigate('Crew', {nightId})}
        />
        {isPlanning && (
          <SheetAction
            icon="calendarPlus"
            title={t('nightMenu.addToCalendar')}
            onPress={shareCalendarFile}
          />
        )}
        {!isPlanning &&
          night.stops.some(stop => (stop.ownDrinks ?? stop.drinks) > 0) && (
            <SheetAction
              icon="glassWater"
              title={t('nightMenu.noDrinks')}
              subtitle={t('stops.ownDrinksDetail')}
              onPress={clearOwnDrinks}
            />
          )}
        {isHost && (
          <SheetAction
            icon="pen"
            title={t('nightMenu.edit')}
            onPress={() => navigation.navigate('EditNight', {nightId})}
          />
        )}
        {isHost && isPlanning && (
          <ListRow
            icon="play"
            title={t('nightMenu.start')}
            onPress={() =>
              confirmAction('start', () =>
                outbox.enqueue('startNight', {nightId}),
              )
            }
          />
        )}
        {isHost && night.state === 'live' && (
          <ListRow
            icon="flagCheckered"
            title={t('nightMenu.end')}
            onPress={() =>
              confirmAction('end', () => outbox.enqueue('endNight', {nightId}))
            }
          />
        )}
      </ListCard>
      <ListCard>
        {isHost && isPlanning && (
          <ListRow
            icon="ban"
            tone="danger"
            title={t('nightMenu.cancel')}
            onPress={() =>
              confirmAction('cancel', () =>
                outbox.enqueue('cancelNight', {nightId}),
              )
            }
          />
        )}
        <ListRow
          icon="rightFromBracket"
          tone="danger"
          title={t('nightMenu.leave')}
          onPress={() => confirmAction('leave', leaveNight)}
        />
      </ListCard>
    </SheetContent>
  );
}
