import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSession} from '../../context/SessionContext';
import {useNight, type NightView} from '../../hooks/useNight';
import {findMember} from '../../utils/nights';
import {EmptyState} from './EmptyState';
import {Header} from './Header';
import {LoadingState} from './LoadableContent';
import {Screen} from './Screen';
import {ListSkeleton} from './Skeleton';
import {SyncBanner} from './SyncBanner';

interface NightBoundaryProps {
  nightId: string;
  /** The header's title until the night is there. */
  title?: string;
  allowsFormerMember?: boolean;
  children: (night: NightView) => ReactNode;
}

/** Gives a screen its night, and stands in for the screen while that is loading or out of reach. */
export function NightBoundary({
  nightId,
  title = '',
  allowsFormerMember,
  children,
}: NightBoundaryProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {userId} = useSession();
  const source = useNight(nightId);
  const night = source.data;
  if (night && (allowsFormerMember || findMember(night, userId))) {
    return children(night);
  }
  return (
    <Screen>
      <Header title={title} />
      <SyncBanner />
      {night === undefined ? (
        <LoadingState
          source={source}
          skeleton={<ListSkeleton cardHeight={220} thumbnailSize={40} />}
        />
      ) : (
        <EmptyState
          icons={['lock', 'userGroup']}
          title={t('nights.noAccessTitle')}
          message={t('nights.noAccessMessage')}
          action={{
            label: t('nights.backToNights'),
            onPress: () =>
              navigation.navigate('Tabs', {screen: 'Nights'}, {pop: true}),
          }}
        />
      )}
    </Screen>
  );
}
