import {LEGAL_DOCUMENTS} from '@nightjar/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../navigation/types';
import {Column, Header, Screen, ScrollBody, Text} from '../shared';

export function LegalScreen({route}: ScreenProps<'Legal'>): ReactNode {
  const {documentId} = route.params;
  const {t, i18n} = useTranslation();
  const {summary, sections} = LEGAL_DOCUMENTS[documentId];
  return (
    <Screen>
      <Header
        title={t(`legal.${documentId}`)}
        subtitle={i18n.language === 'en' ? undefined : t('legal.englishOnly')}
      />
      <ScrollBody>
        <Column hasGutter gap="xl">
          <Text variant="headline">{summary}</Text>
          {sections.map(({heading, paragraphs}) => (
            <Column key={heading} gap="sm">
              <Text role="heading" variant="strong" color="accentText">
                {heading}
              </Text>
              {paragraphs.map(paragraph => (
                <Text key={paragraph}>{paragraph}</Text>
              ))}
            </Column>
          ))}
        </Column>
      </ScrollBody>
    </Screen>
  );
}
