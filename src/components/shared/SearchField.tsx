import {LIMITS} from '@nightjar/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {radii, sizes, spacing} from '../../theme/tokens';
import {IconButton} from './Button';
import {TextField} from './TextField';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  label,
  value,
  onChangeText,
}: SearchFieldProps): ReactNode {
  const {t} = useTranslation();
  return (
    <TextField
      icon="magnifyingGlass"
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      maxLength={LIMITS.titleLength}
      autoCorrect={false}
      returnKeyType="search"
      boxStyle={styles.box}
      trailing={
        value !== '' && (
          <IconButton
            icon="xmark"
            tone="plain"
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.touchTarget + 2,
    gap: spacing.sm,
    paddingRight: 0,
    borderRadius: radii.pill,
  },
});
