import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {NightView} from '../../hooks/useNight';
import {HOME_ROW_ID} from '../../services/sync/operations/whereabouts';
import {useCrewReunion} from '../Members/useCrewReunion';
import {useWhereabouts} from '../Members/useWhereabouts';
import {Button} from '../shared';

/** Invite while planning, "Made it home" while live, and the recap once ended. */
export function MainNightAction({
  night,
  onInvite,
}: {
  night: NightView;
  onInvite: () => void;
}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {homeAction} = useWhereabouts(night);
  const planReunion = useCrewReunion(night);
  const params = {nightId: night.id};
  const isHomePending = night.pendingIds.has(HOME_ROW_ID);

  switch (night.state) {
    case 'planning':
      return (
        <Button
          grow
          icon="userPlus"
          label={t('invites.inviteCrew')}
          onPress={onInvite}
        />
      );
    case 'live':
      return homeAction ? (
        <Button grow {...homeAction} />
      ) : (
        <Button
          grow
          variant="tinted"
          icon={isHomePending ? 'clock' : 'check'}
          label={t(isHomePending ? 'home.sending' : 'home.done')}
          onPress={() => navigation.navigate('Rides', params)}
        />
      );
    case 'ended':
      return (
        <Button
          grow
          icon="crown"
          label={t('recap.open')}
          onPress={() => navigation.navigate('Recap', params)}
        />
      );
    case 'cancelled':
      return (
        <Button
          grow
          icon="rotateRight"
          label={t('nights.planAgain')}
          onPress={planReunion}
        />
      );
  }
}
