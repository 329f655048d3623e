import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useServices} from '../../../context/ServicesContext';
import {useSession} from '../../../context/SessionContext';
import {useHasLargeText} from '../../../hooks/useHasLargeText';
import {useMoneyFormat} from '../../../hooks/useMoneyFormat';
import type {Night} from '../../../services/api/generated';
import type {PickedPhoto} from '../../../services/device/photos';
import {radii} from '../../../theme/tokens';
import {getReceiptDifference} from '../../../utils/billForm';
import type {Receipt} from '../../../utils/receipt/types';
import {
  Button,
  Column,
  Header,
  Photo,
  Row,
  Screen,
  ScrollBody,
  Section,
  Text,
  Touchable,
  useFormExit,
  useSheet,
} from '../../shared';
import {AmountFields} from './AmountFields';
import {EditorFooter} from './EditorFooter';
import {buildNewBillValues, formatAmounts} from './formValues';
import {DifferenceSheet, MismatchWarning} from './Mismatch';
import {ParticipantFields} from './ParticipantFields';
import {TitleFields} from './TitleFields';
import {useSaveBill} from './useSaveBill';

interface ScanReviewProps {
  night: Night;
  photo: PickedPhoto;
  receipt: Receipt;
  onRetake: () => void;
}

export function ScanReview({
  night,
  photo,
  receipt,
  onRetake,
}: ScanReviewProps): ReactNode {
  const {t, i18n} = useTranslation();
  const navigation = useNavigation();
  const {clock} = useServices();
  const {userId} = useSession();
  const {openSheet} = useSheet();
  const {formatAmountInput} = useMoneyFormat();
  const [defaultValues] = useState(() => {
    const values = buildNewBillValues(night, userId, true, clock.now());
    return {
      ...values,
      ...formatAmounts(receipt, values.currency, i18n.language),
      receiptTotal:
        receipt.total === null
          ? ''
          : formatAmountInput(receipt.total, values.currency),
    };
  });
  const hasLargeText = useHasLargeText();
  const form = useForm({defaultValues});
  const saveBill = useSaveBill(form, {
    nightId: night.id,
    receiptPhoto: photo,
    exitForm: useFormExit(true),
  });

  const confirmItems = form.handleSubmit(values =>
    getReceiptDifference(values) === 0
      ? saveBill(values)
      : openSheet(<DifferenceSheet values={values} onResolve={saveBill} />),
  );

  return (
    <FormProvider {...form}>
      <Screen>
        <Header isForm title={t('scan.title')} />
        <ScrollBody>
          <Column hasGutter gap="md">
            <Row gap="md" wrap={hasLargeText}>
              <Touchable
                aria-label={t('scan.viewPhoto')}
                onPress={() =>
                  navigation.navigate('PhotoViewer', {urls: [photo.uri]})
                }>
                <Photo url={photo.uri} style={styles.thumbnail} />
              </Touchable>
              <Column grow style={hasLargeText && styles.largeText}>
                <Text variant="headline">
                  {t('scan.itemCount', {count: receipt.items.length})}
                </Text>
                <Text variant="footnote" color="muted">
                  {t('scan.hint')}
                </Text>
              </Column>
              <Button
                size="small"
                variant="outline"
                icon="camera"
                label={t('scan.retake')}
                onPress={onRetake}
              />
            </Row>
            <MismatchWarning />
            <AmountFields cityId={night.city} hasItems hasReceiptTotal />
          </Column>
          <Section title={t('billEditor.titleLabel')}>
            <TitleFields />
          </Section>
          <ParticipantFields night={night} isEqualSplit={false} />
        </ScrollBody>
        <EditorFooter label={t('scan.confirm')} onPress={confirmItems} />
      </Screen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  largeText: {minWidth: '60%'},
  thumbnail: {width: 56, height: 56, borderRadius: radii.md},
});
