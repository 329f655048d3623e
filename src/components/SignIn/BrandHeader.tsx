import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {sizes} from '../../theme/tokens';
import {BackButton, HeaderRow, Mark, Row, Text} from '../shared';

export function BrandHeader(): ReactNode {
  const {t} = useTranslation();
  return (
    <HeaderRow>
      <BackButton />
      <Row grow gap="sm" justify="center" style={{marginRight: sizes.control}}>
        <Mark size={32} />
        <Text variant="title2">{t('common.appName')}</Text>
      </Row>
    </HeaderRow>
  );
}
