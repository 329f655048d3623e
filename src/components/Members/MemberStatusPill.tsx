import type {CityId} from '@nightjar/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useTimeFormat} from '../../hooks/useTimeFormat';
import type {Member} from '../../services/api/generated';
import {Pill} from '../shared';

export function MemberStatusPill({
  member,
  cityId,
}: {
  member: Member;
  cityId: CityId;
}): ReactNode {
  const {t} = useTranslation();
  const {formatTime} = useTimeFormat(cityId);
  if (member.homeAt !== null) {
    return (
      <Pill
        icon="house"
        label={t('members.homeAt', {time: formatTime(member.homeAt)})}
      />
    );
  }
  return member.lateMinutes === null ? null : (
    <Pill
      tone="warning"
      icon="personRunning"
      label={t('members.late', {minutes: member.lateMinutes})}
    />
  );
}
