import {DAY_MS} from '@nightjar/domain';
import type {ReactNode} from 'react';
import {useNow} from '../../hooks/useNow';
import type {Night} from '../../services/api/generated';
import {useWhereabouts} from '../Members/useWhereabouts';
import {Button, Row} from '../shared';
import {SameAgainButton} from '../Stops/SameAgainButton';

/** "Made it home" moves here once the night has ended and the recap is the main action. */
export function QuickActions({night}: {night: Night}): ReactNode {
  const {lateAction, homeAction} = useWhereabouts(night);
  const isNearStart =
    Math.abs(Date.parse(night.startedAt ?? night.startsAt) - useNow()) < DAY_MS;
  const statusAction = isNearStart ? (lateAction ?? homeAction) : null;
  const lastRound = night.state === 'live' ? night.rounds.at(-1) : undefined;
  if (!statusAction && !lastRound) {
    return null;
  }
  return (
    <Row gap="sm" wrap>
      {statusAction && (
        <Button grow size="small" variant="outline" {...statusAction} />
      )}
      {lastRound && <SameAgainButton night={night} round={lastRound} />}
    </Row>
  );
}
