import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, type RefreshControlProps} from 'react-native';
import type {PagedLoadable} from '../../hooks/Loadable';
import type {ListedNight, NightGroups} from '../../services/sync/nightList';
import {sizes} from '../../theme/tokens';
import {NextPageStatus, Section} from '../shared';
import {NightRow} from './NightRow';

const GROUP_NAMES = ['upcoming', 'former', 'past'] as const;

/** A group's heading has no night. */
interface ListItem {
  group: (typeof GROUP_NAMES)[number];
  night?: ListedNight;
}

interface NightListProps {
  groups: NightGroups;
  header: ReactElement;
  refreshControl: ReactElement<RefreshControlProps>;
  source: PagedLoadable<unknown>;
}

export function NightList({
  groups,
  header,
  refreshControl,
  source,
}: NightListProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const items = GROUP_NAMES.filter(group => groups[group].length > 0).flatMap(
    (group): ListItem[] => [
      {group},
      ...groups[group].map(night => ({group, night})),
    ],
  );

  function renderItem({item: {group, night}}: {item: ListItem}): ReactElement {
    if (night === undefined) {
      return <Section title={t(`nights.groups.${group}`)} />;
    }
    const isFormer = group === 'former';
    return (
      <NightRow
        night={night}
        isFormer={isFormer}
        onPress={() =>
          navigation.navigate(isFormer ? 'SettleUp' : 'NightDetail', {
            nightId: night.id,
          })
        }
      />
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.night?.id ?? item.group}
      getItemType={item => (item.night ? 'night' : 'heading')}
      maintainVisibleContentPosition={{disabled: true}}
      ListHeaderComponent={header}
      refreshControl={refreshControl}
      onEndReached={source.loadNextPage}
      ListFooterComponent={<NextPageStatus source={source} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: sizes.fab},
});
