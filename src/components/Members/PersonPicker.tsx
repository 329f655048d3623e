import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSession} from '../../context/SessionContext';
import type {Person} from '../../services/api/generated';
import {sortUserFirst} from '../../utils/nights';
import {Avatar, Chip, ScrollRow, Touchable} from '../shared';
import {PersonGrid, PersonTile} from './PersonTile';

function useGetLabel(): (person: Person) => string {
  const {t} = useTranslation();
  const {userId} = useSession();
  return person =>
    person.userId === userId ? t('common.you') : person.displayName;
}

interface PersonPickerProps {
  persons: Person[];
  selectedIds: string[];
  onToggle: (userId: string, isSelected: boolean) => void;
}

/** Selects any number of people. */
export function PersonPicker({
  persons,
  selectedIds,
  onToggle,
}: PersonPickerProps): ReactNode {
  const getLabel = useGetLabel();
  return (
    <PersonGrid tileWidth={58}>
      {persons.map(person => {
        const isSelected = selectedIds.includes(person.userId);
        return (
          <Touchable
            key={person.userId}
            role="checkbox"
            aria-label={getLabel(person)}
            aria-checked={isSelected}
            onPress={() => onToggle(person.userId, !isSelected)}>
            <PersonTile
              person={person}
              label={getLabel(person)}
              isDimmed={!isSelected}
              badgeIcon={isSelected ? 'check' : undefined}
            />
          </Touchable>
        );
      })}
    </PersonGrid>
  );
}

interface PersonChipsProps {
  persons: Person[];
  selectedId: string | null;
  onSelect: (userId: string) => void;
}

/** Selects one person. The signed-in user comes first. */
export function PersonChips({
  persons,
  selectedId,
  onSelect,
}: PersonChipsProps): ReactNode {
  const getLabel = useGetLabel();
  const {userId} = useSession();

  return (
    <ScrollRow>
      {sortUserFirst(persons, userId).map(person => (
        <Chip
          key={person.userId}
          label={getLabel(person)}
          leading={<Avatar person={person} size={22} />}
          isSelected={person.userId === selectedId}
          onPress={() => onSelect(person.userId)}
        />
      ))}
    </ScrollRow>
  );
}
