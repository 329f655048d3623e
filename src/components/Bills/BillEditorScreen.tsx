import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../context/ServicesContext';
import {useSession} from '../../context/SessionContext';
import {getNightTitle} from '../../i18n/labels';
import type {ScreenProps, StackParamList} from '../../navigation/types';
import type {Night} from '../../services/api/generated';
import {
  Column,
  ConfirmSheet,
  Header,
  IconButton,
  NightBoundary,
  Screen,
  ScrollBody,
  TextButton,
  useSheet,
} from '../shared';
import {AmountFields} from './editor/AmountFields';
import {EditorFooter} from './editor/EditorFooter';
import {buildNewBillValues, buildStoredBillValues} from './editor/formValues';
import {ParticipantFields} from './editor/ParticipantFields';
import {TitleFields} from './editor/TitleFields';
import {useSaveBill} from './editor/useSaveBill';

export function BillEditorScreen({
  route,
}: ScreenProps<'BillEditor'>): ReactNode {
  return (
    <NightBoundary nightId={route.params.nightId}>
      {night => <BillEditor night={night} params={route.params} />}
    </NightBoundary>
  );
}

function BillEditor({
  night,
  params,
}: {
  night: Night;
  params: StackParamList['BillEditor'];
}): ReactNode {
  const {t, i18n} = useTranslation();
  const {clock} = useServices();
  const {userId} = useSession();
  const [bill] = useState(() =>
    'billId' in params
      ? night.bills.find(({id}) => id === params.billId)
      : undefined,
  );
  const mode = 'mode' in params ? params.mode : bill?.mode;
  const hasItems = mode === 'itemised' || Boolean(bill?.items.length);
  const [defaultValues] = useState(() =>
    bill
      ? buildStoredBillValues(bill, i18n.language)
      : buildNewBillValues(night, userId, hasItems, clock.now()),
  );
  const form = useForm({defaultValues});
  const saveBill = useSaveBill(form, {
    nightId: night.id,
    billId: bill?.id,
    hasUnsavedEdits: form.formState.isDirty,
  });

  return (
    <FormProvider {...form}>
      <Screen>
        <Header
          isForm
          title={t(bill ? 'billEditor.editTitle' : 'billEditor.newTitle')}
          subtitle={getNightTitle(t, night)}
          trailing={
            bill && <DeleteBillButton nightId={night.id} billId={bill.id} />
          }
        />
        <ScrollBody>
          <Column hasGutter gap="md">
            <TitleFields />
            <AmountFields cityId={night.city} hasItems={hasItems} />
          </Column>
          <ParticipantFields night={night} isEqualSplit={mode === 'equal'} />
          {!bill && (
            <Column padding="md">
              <TextButton
                color="muted"
                label={t('billEditor.saveDraft')}
                onPress={form.handleSubmit(values => saveBill(values, 'draft'))}
              />
            </Column>
          )}
        </ScrollBody>
        <EditorFooter
          label={t('billEditor.save')}
          onPress={form.handleSubmit(values => saveBill(values))}
        />
      </Screen>
    </FormProvider>
  );
}

function DeleteBillButton({
  nightId,
  billId,
}: {
  nightId: string;
  billId: string;
}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {outbox} = useSession();
  const {openSheet} = useSheet();

  function deleteBill(): void {
    outbox.enqueue('deleteBill', {nightId, billId});
    navigation.navigate('Bills', {nightId}, {pop: true});
  }

  return (
    <IconButton
      icon="trash"
      tone="danger"
      label={t('billEditor.delete')}
      onPress={() =>
        openSheet(
          <ConfirmSheet
            title={t('billEditor.deleteTitle')}
            message={t('billEditor.deleteMessage')}
            confirmLabel={t('billEditor.delete')}
            onConfirm={deleteBill}
          />,
        )
      }
    />
  );
}
