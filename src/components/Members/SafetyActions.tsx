import {REPORT_REASONS, type ReportReason} from '@nightjar/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSession} from '../../context/SessionContext';
import {useBlockedIds} from '../../hooks/useBlockedPeople';
import type {Person} from '../../services/api/generated';
import {
  ListCard,
  ListRow,
  OptionSheet,
  SheetAction,
  useSheet,
  useToast,
  useUndoToast,
} from '../shared';

/** Report and block, for a person or for one of their messages. */
export function SafetyActions({
  person,
  messageId,
}: {
  person: Person;
  messageId?: string;
}): ReactNode {
  const {userId, displayName: name} = person;
  const {t} = useTranslation();
  const {outbox} = useSession();
  const {openSheet} = useSheet();
  const showToast = useToast();
  const showUndoToast = useUndoToast();
  const isBlocked = useBlockedIds().includes(userId);

  function sendReport(reason: ReportReason): void {
    outbox.enqueue('sendReport', {report: {userId, messageId, reason}});
    showToast(t('safety.reported'));
  }

  function chooseReason(): void {
    const options = REPORT_REASONS.map(value => ({
      value,
      label: t(`safety.reasons.${value}`),
    }));
    openSheet(
      <OptionSheet
        title={t('safety.reasonTitle')}
        options={options}
        value={null}
        onSelect={sendReport}
      />,
    );
  }

  function setBlocked(shouldBlock: boolean): void {
    outbox.enqueue('setBlocked', {
      person: {userId, displayName: name, photoUrl: null},
      isBlocked: shouldBlock,
    });
  }

  function blockPerson(): void {
    setBlocked(true);
    showUndoToast(t('safety.blocked', {name}), () => setBlocked(false));
  }

  return (
    <ListCard>
      <ListRow
        icon="flag"
        title={
          messageId
            ? t('safety.reportMessage')
            : t('safety.reportPerson', {name})
        }
        onPress={chooseReason}
      />
      {isBlocked ? (
        <SheetAction
          icon="ban"
          title={t('safety.unblockPerson', {name})}
          onPress={() => setBlocked(false)}
        />
      ) : (
        <SheetAction
          icon="ban"
          tone="danger"
          title={t('safety.block', {name})}
          subtitle={t('safety.blockDetail')}
          onPress={blockPerson}
        />
      )}
    </ListCard>
  );
}
