import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {useCity} from '../../context/AccountContext';
import {useServices} from '../../context/ServicesContext';
import {createThemedStyles} from '../../context/ThemeContext';
import {useMoneyFormat} from '../../hooks/useMoneyFormat';
import {useTimeFormat} from '../../hooks/useTimeFormat';
import {joinDetails} from '../../i18n/labels';
import type {ScreenProps} from '../../navigation/types';
import {getPalette} from '../../theme/palettes';
import {radii, spacing} from '../../theme/tokens';
import {getSuggestedStart} from '../../utils/events';
import {
  Button,
  Column,
  EventPoster,
  Footer,
  HeroScreen,
  IconButton,
  Pill,
  Row,
  SyncBanner,
  Text,
  useShare,
} from '../shared';
import {CATEGORY_EMOJI, getCategoryLabel} from './categories';
import {CountdownPill} from './EventCards';
import {EventVenue} from './EventVenue';
import {NearbyBars} from './NearbyBars';

const POSTER_HEIGHT_RATIO = 0.42;

export function EventDetailScreen({
  navigation,
  route,
}: ScreenProps<'EventDetail'>): ReactNode {
  const {event} = route.params;
  const {title, priceFrom, ticketUrl} = event;
  const {t} = useTranslation();
  const styles = useStyles();
  const {height} = useWindowDimensions();
  const {clock} = useServices();
  const city = useCity(event.city);
  const {shareText} = useShare();
  const {formatPrice} = useMoneyFormat();
  const {formatDayAndTime} = useTimeFormat(event.city);

  function planNight(): void {
    const startsAt = getSuggestedStart(event, city);
    navigation.navigate('CreateNight', {
      event,
      title,
      city: event.city,
      start: startsAt > clock.now() ? startsAt : 'now',
    });
  }

  return (
    <HeroScreen
      title={title}
      palette={getPalette(event.id)}
      actions={
        <IconButton
          tone="scrim"
          icon="arrowUpFromBracket"
          label={t('common.share')}
          onPress={() =>
            shareText(
              joinDetails(
                title,
                event.venueName,
                formatDayAndTime(event.startsAt),
                ticketUrl,
              ),
            )
          }
        />
      }
      footer={
        <Footer>
          <Row gap="sm" wrap>
            {ticketUrl !== '' && (
              <Button
                grow
                variant="secondary"
                icon="ticket"
                label={t('event.bookTickets')}
                onPress={() => navigation.navigate('Browser', {url: ticketUrl})}
              />
            )}
            <Button
              grow
              icon="moon"
              label={t('event.planNight')}
              onPress={planNight}
            />
          </Row>
        </Footer>
      }>
      <EventPoster event={event} height={height * POSTER_HEIGHT_RATIO} />
      <Column gap="md" style={styles.sheet}>
        <Row gap="sm" wrap>
          <Pill
            isLarge
            tone="muted"
            label={`${CATEGORY_EMOJI[event.category]} ${getCategoryLabel(t, 'category', event.category, event.city)}`}
          />
          <CountdownPill event={event} tone="accent" />
          {priceFrom !== null && (
            <Pill
              isLarge
              tone="neutral"
              label={
                priceFrom > 0
                  ? t('event.priceFrom', {
                      price: formatPrice(priceFrom, event.currency),
                    })
                  : t('discover.free')
              }
            />
          )}
        </Row>
        <Column gap="xs">
          <Text role="heading" variant="title1">
            {title}
          </Text>
          {event.description !== '' && (
            <Text color="muted">{event.description}</Text>
          )}
        </Column>
        <SyncBanner />
        <EventVenue event={event} />
      </Column>
      <NearbyBars event={event} />
    </HeroScreen>
  );
}

const useStyles = createThemedStyles(colors => ({
  sheet: {
    marginTop: -radii.xl,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.background,
  },
}));
