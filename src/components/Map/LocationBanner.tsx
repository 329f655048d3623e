import type {CityId} from '@nightjar/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {LocationNotice} from '../../hooks/useMapOrigin';
import {usePermission} from '../../hooks/usePermission';
import {Banner, type Action} from '../shared';

export function LocationBanner({
  notice,
  cityId,
}: {
  notice: LocationNotice;
  cityId: CityId;
}): ReactNode {
  const {t} = useTranslation();
  const permission = usePermission('location');
  const actions: Partial<Record<LocationNotice, Action>> = {
    unasked: {label: t('map.useLocation'), onPress: permission.request},
    refused: {
      label: t('common.openSettings'),
      onPress: permission.openSettings,
    },
  };
  return (
    <Banner
      icon="locationArrow"
      tone={notice === 'unasked' ? 'accent' : 'warning'}
      title={t(`map.notices.${notice}.title`)}
      message={t(`map.notices.${notice}.message`, {
        city: t(`cities.${cityId}`),
      })}
      action={actions[notice]}
    />
  );
}
