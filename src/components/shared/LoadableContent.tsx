import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import type {Loadable, PagedLoadable} from '../../hooks/Loadable';
import {getErrorMessage} from '../../i18n/labels';
import {PALETTES} from '../../theme/palettes';
import {sizes} from '../../theme/tokens';
import {TextButton} from './Button';
import {EmptyState} from './EmptyState';
import {Column} from './Layout';
import {ListSkeleton} from './Skeleton';

interface LoadingStateProps {
  source: Loadable<unknown>;
  skeleton?: ReactNode;
  errorTitle?: string;
}

export function hasFailed(source: Loadable<unknown>): boolean {
  return source.isPaused || (source.error !== null && !source.isFetching);
}

/** What to show while `source` has no data: the skeleton, or the failure with a retry. */
export function LoadingState({
  source,
  skeleton = <ListSkeleton />,
  errorTitle,
}: LoadingStateProps): ReactNode {
  const {t} = useTranslation();
  if (!hasFailed(source)) {
    return skeleton;
  }
  return (
    <EmptyState
      icons={['cloudArrowUp', 'rotateRight']}
      scene="hills"
      palette={PALETTES.lagoon}
      title={
        errorTitle ??
        t(source.isPaused ? 'sync.offlineTitle' : 'common.loadFailed')
      }
      message={
        source.isPaused ? t('sync.notCached') : getErrorMessage(t, source.error)
      }
      action={{label: t('common.retry'), onPress: source.refetch}}
    />
  );
}

/** Renders `children` once `source` has data, cached or fresh. */
export function LoadableContent<Data>({
  children,
  ...props
}: LoadingStateProps & {
  source: Loadable<Data>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  const {data} = props.source;
  return data === undefined ? <LoadingState {...props} /> : children(data);
}

/** The end of a paged list: a spinner while a page loads, and a retry when it failed. */
export function NextPageStatus({
  source,
}: {
  source: PagedLoadable<unknown>;
}): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <Column justify="center" style={{minHeight: sizes.touchTarget}}>
      {source.isFetchingNextPage && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.muted}
        />
      )}
      {source.isFetchNextPageError && !source.isFetchingNextPage && (
        <TextButton
          icon="rotateRight"
          label={t('common.retryMore')}
          onPress={source.loadNextPage}
        />
      )}
    </Column>
  );
}
