import {CITY_IDS, type CityId} from '@nightjar/domain';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {PALETTES, type Palette} from '../../theme/palettes';
import {Poster} from './artwork/Poster';
import {Button} from './Button';
import {ListCard} from './Card';
import {ListRow, type ListRowProps} from './ListRow';
import type {Option} from './SegmentedControl';
import {SheetContent, useSheet} from './Sheet';

/** A row that closes the sheet and then acts. */
export function SheetAction({
  onPress,
  ...props
}: ListRowProps & {onPress: () => void}): ReactNode {
  const {closeSheet} = useSheet();
  return (
    <ListRow
      trailing={null}
      {...props}
      onPress={() => closeSheet().then(onPress)}
    />
  );
}

interface ConfirmSheetProps extends PropsWithChildren {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
}

/** For actions that cannot be undone. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  children,
}: ConfirmSheetProps): ReactNode {
  const {t} = useTranslation();
  const {closeSheet} = useSheet();
  return (
    <SheetContent title={title} message={message}>
      {children}
      <Button
        variant="danger"
        label={confirmLabel}
        onPress={() => closeSheet().then(onConfirm)}
      />
      <Button
        variant="secondary"
        label={cancelLabel ?? t('common.notNow')}
        onPress={closeSheet}
      />
    </SheetContent>
  );
}

interface ChoiceProps<Value> {
  title: string;
  value: Value | null;
  onSelect: (value: Value) => void;
}

export function OptionSheet<Value extends string>({
  title,
  options,
  value,
  onSelect,
}: ChoiceProps<NoInfer<Value>> & {options: Option<Value>[]}): ReactNode {
  return (
    <SheetContent title={title}>
      <ListCard>
        {options.map(option => (
          <SheetAction
            key={option.value}
            title={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onSelect(option.value)}
          />
        ))}
      </ListCard>
    </SheetContent>
  );
}

export const CITY_PALETTES: Record<CityId, Palette> = {
  london: PALETTES.cobalt,
  'new-york': PALETTES.violet,
  paris: PALETTES.ember,
  berlin: PALETTES.jade,
  rome: PALETTES.amber,
  budapest: PALETTES.lagoon,
};

export function CitySheet({
  title,
  value,
  onSelect,
}: ChoiceProps<CityId>): ReactNode {
  const {t} = useTranslation();
  return (
    <SheetContent title={title}>
      <ListCard>
        {CITY_IDS.map(cityId => (
          <SheetAction
            key={cityId}
            title={t(`cities.${cityId}`)}
            leading={
              <Poster
                scene={cityId}
                palette={CITY_PALETTES[cityId]}
                width={72}
                height={44}
                radius="sm"
              />
            }
            isSelected={cityId === value}
            onPress={() => onSelect(cityId)}
          />
        ))}
      </ListCard>
    </SheetContent>
  );
}
