import {LATE_MINUTES, type LateMinutes} from '@nightjar/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as generateUuid} from 'uuid';
import {useSession} from '../../context/SessionContext';
import type {Night} from '../../services/api/generated';
import {findMember} from '../../utils/nights';
import {
  Button,
  Row,
  SheetContent,
  useSheet,
  useToast,
  useUndoToast,
  type Action,
} from '../shared';

/** An action is null while it makes no sense, such as "Made it home" for someone who is home. */
interface WhereaboutsActions {
  lateAction: Action | null;
  homeAction: Action | null;
}

export function useWhereabouts(night: Night): WhereaboutsActions {
  const {t} = useTranslation();
  const {outbox, userId} = useSession();
  const {openSheet} = useSheet();
  const showToast = useToast();
  const showUndoToast = useUndoToast();
  const {id: nightId, state} = night;
  const member = findMember(night, userId);
  const isOut = member?.homeAt === null;

  function setLate(minutes: LateMinutes | null): void {
    outbox.enqueue('setLate', {nightId, minutes, messageId: generateUuid()});
  }

  function markHome(): void {
    const operationId = outbox.enqueue('markHome', {
      nightId,
      messageId: generateUuid(),
    });
    showUndoToast(t('home.welcome'), () => {
      if (!outbox.withdraw(operationId)) {
        showToast(t('home.alreadySent'));
      }
    });
  }

  const lateAction: Action = member?.lateMinutes
    ? {icon: 'locationDot', label: t('late.here'), onPress: () => setLate(null)}
    : {
        icon: 'personRunning',
        label: t('late.action'),
        onPress: () => openSheet(<LateSheet onSelect={setLate} />),
      };
  return {
    lateAction:
      isOut && (state === 'planning' || state === 'live') ? lateAction : null,
    homeAction:
      isOut && (state === 'live' || state === 'ended')
        ? {icon: 'house', label: t('home.action'), onPress: markHome}
        : null,
  };
}

function LateSheet({
  onSelect,
}: {
  onSelect: (minutes: LateMinutes) => void;
}): ReactNode {
  const {t} = useTranslation();
  const {closeSheet} = useSheet();
  return (
    <SheetContent title={t('late.title')} message={t('late.message')}>
      <Row gap="sm" wrap>
        {LATE_MINUTES.map(minutes => (
          <Button
            key={minutes}
            grow
            variant="secondary"
            label={t('time.minutes', {minutes})}
            onPress={() => closeSheet().then(() => onSelect(minutes))}
          />
        ))}
      </Row>
    </SheetContent>
  );
}
