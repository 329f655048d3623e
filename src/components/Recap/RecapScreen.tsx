import {computeSpending} from '@nightjar/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSession} from '../../context/SessionContext';
import {useMoneyFormat} from '../../hooks/useMoneyFormat';
import {getNightTitle} from '../../i18n/labels';
import type {ScreenProps} from '../../navigation/types';
import type {Night} from '../../services/api/generated';
import {getPalette} from '../../theme/palettes';
import {computeRecap} from '../../utils/recap';
import {useCrewReunion} from '../Members/useCrewReunion';
import {
  Button,
  EmptyState,
  FadeIn,
  Footer,
  Header,
  HeroScreen,
  IconButton,
  ListCard,
  ListRow,
  NightBoundary,
  Screen,
  Section,
  SyncBanner,
  useSheet,
} from '../shared';
import {RecapPhotos} from './RecapPhotos';
import {RecapFigure, RecapSummary} from './RecapSummary';
import {ShareRecapSheet} from './ShareRecapSheet';
import {TitleCards} from './TitleCards';

export function RecapScreen({route}: ScreenProps<'Recap'>): ReactNode {
  return (
    <NightBoundary nightId={route.params.nightId}>
      {night =>
        night.state === 'ended' ? (
          <NightRecap night={night} />
        ) : (
          <RecapUnavailable />
        )
      }
    </NightBoundary>
  );
}

function RecapUnavailable(): ReactNode {
  const {t} = useTranslation();
  return (
    <Screen>
      <Header title="" />
      <EmptyState
        icons={['crown', 'moon']}
        title={t('recap.notYetTitle')}
        message={t('recap.notYetMessage')}
      />
    </Screen>
  );
}

function NightRecap({night}: {night: Night}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const {openSheet} = useSheet();
  const {formatTotals} = useMoneyFormat();
  const planReunion = useCrewReunion(night);
  const recap = computeRecap(night);
  const {shares, rounds} = computeSpending(night, useSession().userId);
  const ownSpending = formatTotals([...shares, ...rounds]);

  return (
    <HeroScreen
      title={getNightTitle(t, night)}
      palette={getPalette(night.id)}
      actions={
        <IconButton
          tone="scrim"
          icon="arrowUpFromBracket"
          label={t('recap.share')}
          onPress={() =>
            openSheet(<ShareRecapSheet night={night} recap={recap} />)
          }
        />
      }
      footer={
        <Footer>
          <Button
            icon="rotateRight"
            label={t('recap.reunion')}
            onPress={planReunion}
          />
        </Footer>
      }>
      <RecapSummary night={night} posterHeight={insets.top + 150}>
        {recap.totalSpent.length > 0 ? (
          <RecapFigure
            value={formatTotals(recap.totalSpent)}
            label={t('recap.spent')}
          />
        ) : (
          <RecapFigure
            value={recap.goingCount}
            label={t('recap.people', {count: recap.goingCount})}
          />
        )}
        <RecapFigure
          value={night.stops.length}
          label={t('recap.stops', {count: night.stops.length})}
        />
        <RecapFigure
          value={recap.drinkCount}
          label={t('recap.drinks', {count: recap.drinkCount})}
        />
      </RecapSummary>
      <SyncBanner />
      <FadeIn delayMs={120}>
        <Section title={t('recap.titlesHeading')}>
          <TitleCards night={night} titles={recap.titles} />
        </Section>
      </FadeIn>
      <RecapPhotos night={night} />
      {ownSpending !== '' && (
        <Section title={t('recap.yourNight')}>
          <ListCard>
            <ListRow
              icon="wallet"
              tone="accent"
              title={t('recap.youSpent', {amount: ownSpending})}
              subtitle={t('settle.title')}
              onPress={() =>
                navigation.navigate('SettleUp', {nightId: night.id})
              }
            />
          </ListCard>
        </Section>
      )}
    </HeroScreen>
  );
}
