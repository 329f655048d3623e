import {StackActions, useNavigation} from '@react-navigation/native';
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
  useFormExit,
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
  const navigation = useNavigation();
  const {outbox, userId} = useSession();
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
  const exitForm = useFormExit(form.formState.isDirty);
  const saveBill = useSaveBill(form, {
    nightId: night.id,
    initialBill: bill,
    exitForm,
  });

  function deleteBill(billId: string): void {
    exitForm(() => {
      outbox.enqueue('deleteBill', {nightId: night.id, billId});
      // Leaves the editor and the bill's own screen.
      navigation.dispatch(StackActions.pop(2));
    });
  }

  return (
    <FormProvider {...form}>
      <Screen>
        <Header
          isForm
          title={t(bill ? 'billEditor.editTitle' : 'billEditor.newTitle')}
          subtitle={getNightTitle(t, night)}
          trailing={
            bill && <DeleteBillButton onDelete={() => deleteBill(bill.id)} />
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

function DeleteBillButton({onDelete}: {onDelete: () => void}): ReactNode {
  const {t} = useTranslation();
  const {openSheet} = useSheet();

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
            onConfirm={onDelete}
          />,
        )
      }
    />
  );
}
