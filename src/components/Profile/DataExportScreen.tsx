import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useAccountExport} from '../../hooks/useAccountData';
import {useMoneyFormat} from '../../hooks/useMoneyFormat';
import type {AccountExport} from '../../services/api/generated';
import {dayjs} from '../../utils/dayjs';
import {
  Button,
  Footer,
  Header,
  ListCard,
  ListRow,
  ListSkeleton,
  LoadableContent,
  Screen,
  ScrollBody,
  Section,
  useShare,
} from '../shared';

export function DataExportScreen(): ReactNode {
  const {t} = useTranslation();
  return (
    <Screen>
      <Header title={t('export.title')} />
      <LoadableContent
        source={useAccountExport()}
        skeleton={<ListSkeleton rowCount={9} thumbnailSize={40} />}>
        {data => <ExportSummary data={data} />}
      </LoadableContent>
    </Screen>
  );
}

function ExportSummary({data}: {data: AccountExport}): ReactNode {
  const {profile} = data;
  const {t, i18n} = useTranslation();
  const {shareFile} = useShare();
  const {formatTotals} = useMoneyFormat();

  const formatDate = (date: string): string =>
    dayjs(date).locale(i18n.language).format(t('formats.dayWithYear'));

  function shareExport(): void {
    shareFile({
      name: 'nightjar-data.json',
      mimeType: 'application/json',
      content: JSON.stringify(data, null, 2),
    });
  }

  return (
    <>
      <ScrollBody>
        <Section title={t('export.aboutYou')}>
          <ListCard>
            <ListRow
              icon="user"
              title={profile.displayName}
              subtitle={profile.email ?? undefined}
            />
            {profile.birthDate !== null && (
              <ListRow
                icon="gift"
                title={t('export.birthDate')}
                subtitle={formatDate(profile.birthDate)}
              />
            )}
            <ListRow
              icon="calendarDays"
              title={t('export.joined')}
              subtitle={formatDate(profile.createdAt)}
            />
          </ListCard>
        </Section>
        <Section title={t('export.content')}>
          <ListCard>
            <ListRow
              icon="moon"
              title={t('tabs.Nights')}
              value={String(data.nights.length)}
            />
            <ListRow
              icon="comment"
              title={t('export.messages')}
              value={String(
                data.messages.filter(message => message.kind !== 'system')
                  .length,
              )}
            />
            <ListRow
              icon="image"
              title={t('recap.photos')}
              value={String(data.photoUrls.length)}
            />
            <ListRow
              icon="receipt"
              title={t('bills.title')}
              value={String(data.nights.flatMap(night => night.bills).length)}
            />
            <ListRow
              icon="wallet"
              title={t('stats.metrics.spent')}
              subtitle={
                formatTotals(data.stats.flatMap(month => month.spent)) || '0'
              }
            />
          </ListCard>
        </Section>
      </ScrollBody>
      <Footer>
        <Button
          icon="download"
          label={t('export.share')}
          onPress={shareExport}
        />
      </Footer>
    </>
  );
}
