import { Checkbox, NativeSelect, SimpleGrid, Textarea, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { StaffStation } from '@qapha/api-types';

import { ApiError, getFieldErrors } from '@/api/problem';
import { useSaveStation } from '@/api/stations';
import { FormDialog } from '@/components/common/FormDialog';
import { PROVINCE_LABELS, toOptions } from '@/utils/labels';
import { showSuccess } from '@/utils/notifications';
import {
  STATION_KIND_LABELS,
  STATION_RULES,
  toFormValues,
  toStationInput,
} from '@/utils/stations/stationForm';

interface StationDialogProps {
  /** Undefined for a new station. */
  station?: StaffStation;
  onClose: () => void;
}

export function StationDialog({ station, onClose }: StationDialogProps) {
  const saveStation = useSaveStation(station?.id);
  const form = useForm({ initialValues: toFormValues(station), validate: STATION_RULES });

  const handleSubmit = form.onSubmit((values) => {
    if (!values.province) return;
    const input = { ...toStationInput(values, values.province), updatedAt: station?.updatedAt };
    saveStation.mutate(input, {
      onSuccess: ({ name }) => {
        showSuccess(`${name} is saved.`);
        onClose();
      },
      onError: (error) => form.setErrors(getStationErrors(error)),
    });
  });

  return (
    <FormDialog
      title={station ? 'Edit station' : 'Add station'}
      submitLabel="Save"
      size={680}
      isDirty={form.isDirty()}
      mutation={saveStation}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <TextInput label="Name" data-autofocus {...form.getInputProps('name')} />
      <SimpleGrid cols={2}>
        <NativeSelect
          label="Province"
          data={[{ value: '', label: 'Choose a province' }, ...toOptions(PROVINCE_LABELS)]}
          {...form.getInputProps('province')}
        />
        <NativeSelect
          label="Type"
          data={toOptions(STATION_KIND_LABELS)}
          {...form.getInputProps('kind')}
        />
        <TextInput
          label="Latitude"
          placeholder="For example -26.2041"
          {...form.getInputProps('lat')}
        />
        <TextInput
          label="Longitude"
          placeholder="For example 28.0473"
          {...form.getInputProps('lng')}
        />
      </SimpleGrid>
      <TextInput
        label="Address (optional)"
        description="Include the town: citizens search by it."
        {...form.getInputProps('address')}
      />
      <TextInput
        label="Opening hours (optional)"
        description="Leave this empty if you do not know them. The app then shows none."
        {...form.getInputProps('hours')}
      />
      <SimpleGrid cols={2}>
        <Textarea
          label="Phone numbers (optional)"
          description="One a line."
          rows={3}
          {...form.getInputProps('phones')}
        />
        <Textarea
          label="Services (optional)"
          description="One a line."
          rows={3}
          {...form.getInputProps('services')}
        />
      </SimpleGrid>
      <Checkbox
        label="Offers victim support"
        {...form.getInputProps('hasVictimSupport', { type: 'checkbox' })}
      />
    </FormDialog>
  );
}

function getStationErrors(error: unknown): Record<string, string> {
  const errors = getFieldErrors(error);
  const codes = error instanceof ApiError ? error.problem?.fieldErrors : undefined;
  if (codes?.name === 'duplicate') {
    errors.name = 'This province already has a station with this name. It may be retired.';
  }
  if (codes?.phones) errors.phones = 'Enter up to 10 full numbers, such as 011 555 0100.';
  if (codes?.services) errors.services = 'Enter up to 30 services of at most 100 characters.';
  return errors;
}
