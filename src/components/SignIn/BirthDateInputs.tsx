import {useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import type {BirthDateFields} from '../../utils/parseBirthDate';
import {Column, Row, TextField} from '../shared';

const FIELDS = [
  {name: 'day', length: 2},
  {name: 'month', length: 2},
  {name: 'year', length: 4},
] as const;

interface BirthDateInputsProps {
  value: BirthDateFields;
  isInvalid: boolean;
  onChange: (value: BirthDateFields) => void;
  onSubmit: () => void;
}

export function BirthDateInputs({
  value,
  isInvalid,
  onChange,
  onSubmit,
}: BirthDateInputsProps): ReactNode {
  const {t} = useTranslation();
  const inputs = useRef<(TextInput | null)[]>([]);
  return (
    <Row gap="sm">
      {FIELDS.map(({name, length}, index) => (
        <Column key={name} style={{flex: length + 4}}>
          <TextField
            ref={input => {
              inputs.current[index] = input;
            }}
            hasVisibleLabel
            variant="title2"
            label={t(`welcome.${name}`)}
            placeholder={t(`welcome.${name}Placeholder`)}
            inputMode="numeric"
            returnKeyType="done"
            autoComplete={`birthdate-${name}`}
            maxLength={length}
            isInvalid={isInvalid}
            value={value[name]}
            onSubmitEditing={onSubmit}
            onChangeText={text => {
              onChange({...value, [name]: text});
              if (text.length === length) {
                inputs.current[index + 1]?.focus();
              }
            }}
          />
        </Column>
      ))}
    </Row>
  );
}
