import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {getNightTitle} from '../../i18n/labels';
import type {ScreenProps} from '../../navigation/types';
import {getPalette} from '../../theme/palettes';
import {
  Button,
  EmptyState,
  Footer,
  Header,
  NightBoundary,
  Screen,
  ScrollBody,
  Section,
  SyncBanner,
} from '../shared';
import {BillList} from './BillList';
import {NewBillOptions} from './NewBillOptions';

export function BillsScreen({
  navigation,
  route,
}: ScreenProps<'Bills'>): ReactNode {
  const {nightId} = route.params;
  const {t} = useTranslation();
  return (
    <NightBoundary nightId={nightId} title={t('bills.title')}>
      {night => (
        <Screen>
          <Header title={t('bills.title')} subtitle={getNightTitle(t, night)} />
          <SyncBanner />
          {night.bills.length === 0 ? (
            <EmptyState
              icons={['receipt', 'divide']}
              scene={night.city}
              palette={getPalette(nightId)}
              title={t('bills.emptyTitle')}
              message={t('bills.emptyMessage')}>
              <NewBillOptions night={night} />
            </EmptyState>
          ) : (
            <ScrollBody>
              <BillList night={night} />
              <Section title={t('bills.addAnother')}>
                <NewBillOptions night={night} />
              </Section>
            </ScrollBody>
          )}
          {night.bills.length + night.payments.length > 0 && (
            <Footer>
              <Button
                label={t('settle.title')}
                onPress={() => navigation.navigate('SettleUp', {nightId})}
              />
            </Footer>
          )}
        </Screen>
      )}
    </NightBoundary>
  );
}
