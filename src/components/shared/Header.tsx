import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Tone} from '../../theme/colors';
import {sizes, spacing} from '../../theme/tokens';
import {IconButton} from './Button';
import {Column, Row} from './Layout';
import {Text} from './Text';

/** A form closes with a cross; other screens go back with a chevron. */
export function BackButton({
  isForm,
  tone,
}: {
  isForm?: boolean;
  tone?: Tone;
}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={isForm ? 'xmark' : 'chevronLeft'}
      tone={tone}
      label={t(isForm ? 'common.close' : 'common.back')}
      onPress={navigation.goBack}
    />
  );
}

interface HeaderProps {
  title: string;
  subtitle?: string;
  isForm?: boolean;
  trailing?: ReactNode;
}

export function Header({
  title,
  subtitle,
  isForm,
  trailing,
}: HeaderProps): ReactNode {
  return (
    <HeaderRow>
      <BackButton isForm={isForm} />
      <Column grow>
        <Text
          role="heading"
          variant="headline"
          align="center"
          numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="footnote"
            color="muted"
            align="center"
            numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <View style={styles.trailing}>{trailing}</View>
    </HeaderRow>
  );
}

/** The large title of a tab, followed by its controls. */
export function TabHeader({
  title,
  children,
}: PropsWithChildren<{title: string}>): ReactNode {
  return (
    <HeaderRow wrap>
      <Text role="heading" variant="title1">
        {title}
      </Text>
      {children}
    </HeaderRow>
  );
}

export function HeaderRow({
  wrap,
  children,
}: PropsWithChildren<{wrap?: boolean}>): ReactNode {
  return (
    <Row
      hasGutter
      wrap={wrap}
      gap="sm"
      justify="space-between"
      style={styles.row}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: sizes.touchTarget, marginVertical: spacing.sm},
  trailing: {minWidth: sizes.touchTarget},
});
