import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {IconButton} from './Button';
import {Row} from './Layout';
import {Text} from './Text';

interface StepperProps {
  /** Names the quantity for screen readers. */
  label: string;
  value: number;
  maximum: number;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  maximum,
  onChange,
}: StepperProps): ReactNode {
  const {t} = useTranslation();
  useAnnouncement(String(value));
  return (
    <Row gap="sm" justify="space-between">
      <IconButton
        icon="minus"
        label={t('common.decrease', {label})}
        isDisabled={value <= 0}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="title2" isNumeric>
        {value}
      </Text>
      <IconButton
        icon="plus"
        tone="accent"
        label={t('common.increase', {label})}
        isDisabled={value >= maximum}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}
