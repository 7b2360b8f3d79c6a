import { Group, NativeSelect, Switch, Textarea, TextInput } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import type { TipOffCategory } from '@qapha/api-types';

import { getFieldErrors } from '@/api/problem';
import { useCreatePhoneTipOff } from '@/api/submissions';
import { CountedTextarea } from '@/components/common/CountedTextarea';
import { FormDialog } from '@/components/common/FormDialog';
import { useDraft } from '@/hooks/triage/useDraft';
import { parseDateTimeInput } from '@/utils/dates';
import { CATEGORY_LABELS, toOptions } from '@/utils/labels';
import { validateLength } from '@/utils/text';

import { ReceiptDialog } from './ReceiptDialog';

const MAX_DESCRIPTION_LENGTH = 2000;

interface PhoneTipOffDialogProps {
  onClose: () => void;
}

export function PhoneTipOffDialog({ onClose }: PhoneTipOffDialogProps) {
  const createTipOff = useCreatePhoneTipOff();
  const [descriptionDraft, setDescriptionDraft] = useDraft('phoneTipOff.description');
  const [suspectDraft, setSuspectDraft] = useDraft('phoneTipOff.suspectInfo');
  const form = useForm({
    initialValues: {
      description: descriptionDraft,
      category: '' as TipOffCategory | '',
      incidentAt: '',
      suspectInfo: suspectDraft,
      anonymous: true,
      reporterName: '',
      reporterPhone: '',
    },
    validate: {
      description: validateLength(20, MAX_DESCRIPTION_LENGTH),
      category: isNotEmpty('Choose a category.'),
    },
    onValuesChange: ({ description, suspectInfo }) => {
      setDescriptionDraft(description);
      setSuspectDraft(suspectInfo);
    },
  });

  function clearDrafts() {
    setDescriptionDraft('');
    setSuspectDraft('');
  }

  const handleSubmit = form.onSubmit(
    ({ category, incidentAt, reporterName, reporterPhone, ...values }) => {
      if (!category) return;
      createTipOff.mutate(
        {
          ...values,
          ...(!values.anonymous && { reporterName, reporterPhone }),
          category,
          incidentAt: incidentAt ? parseDateTimeInput(incidentAt) : undefined,
        },
        {
          onSuccess: clearDrafts,
          onError: (error) => form.setErrors(getFieldErrors(error)),
        },
      );
    },
  );

  function discardAndClose() {
    clearDrafts();
    onClose();
  }

  if (createTipOff.isSuccess) {
    return (
      <ReceiptDialog
        receipt={createTipOff.data}
        category={createTipOff.variables.category}
        onClose={onClose}
      />
    );
  }
  return (
    <FormDialog
      title="Tip-off taken by phone"
      submitLabel="Save and get PIN"
      size={620}
      isDirty={form.isDirty() || descriptionDraft !== '' || suspectDraft !== ''}
      mutation={createTipOff}
      onSubmit={handleSubmit}
      onClose={discardAndClose}
    >
      <CountedTextarea
        label="What happened, and where?"
        description="Leave out anything that points to the caller."
        characterLimit={MAX_DESCRIPTION_LENGTH}
        data-autofocus
        {...form.getInputProps('description')}
      />
      <Group grow align="flex-start">
        <NativeSelect
          label="Category"
          data={[{ value: '', label: 'Choose…' }, ...toOptions(CATEGORY_LABELS)]}
          {...form.getInputProps('category')}
        />
        <TextInput
          label="When (optional)"
          type="datetime-local"
          max="2999-12-31T23:59"
          {...form.getInputProps('incidentAt')}
        />
      </Group>
      <Textarea
        label="Suspect (optional)"
        autosize
        minRows={2}
        maxRows={6}
        {...form.getInputProps('suspectInfo')}
      />
      <Switch
        label="The caller stays anonymous"
        color="green"
        size="md"
        {...form.getInputProps('anonymous', { type: 'checkbox' })}
      />
      {!form.values.anonymous && (
        <Group grow align="flex-start">
          <TextInput label="Caller’s name" {...form.getInputProps('reporterName')} />
          <TextInput label="Caller’s phone" type="tel" {...form.getInputProps('reporterPhone')} />
        </Group>
      )}
    </FormDialog>
  );
}
