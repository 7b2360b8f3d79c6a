import { NativeSelect, SimpleGrid, TextInput } from '@mantine/core';
import type { PersonInput, StaffPerson } from '@qapha/api-types';

import { useSavePerson, useSetPersonVisibility } from '@/api/people';
import { CountedTextarea } from '@/components/common/CountedTextarea';
import { SectionCard } from '@/components/common/SectionCard';
import { EditorPage } from '@/components/content/EditorPage';
import { ImageField } from '@/components/content/ImageField';
import { PublicationBadge } from '@/components/content/PublicationBadge';
import { useContentEditor } from '@/components/content/useContentEditor';
import { VisibilityButton } from '@/components/content/VisibilityButton';
import { toDateInput } from '@/utils/dates';
import { PROVINCE_LABELS, toOptions } from '@/utils/labels';

import { LinkedTipOffs } from './LinkedTipOffs';
import {
  MAX_DESCRIPTION_LENGTH,
  PERSON_RULES,
  type PersonValues,
  toPersonInput,
  toPersonValues,
} from './personForm';
import { PEOPLE_LIST_LINK, PERSON_KIND_LABELS } from './personLabels';
import { PersonPreview } from './PersonPreview';
import { StationField } from './StationField';

const PROVINCE_OPTIONS = [{ value: '', label: 'Choose…' }, ...toOptions(PROVINCE_LABELS)];

interface PersonEditorProps {
  /** Absent for a new entry. */
  person?: StaffPerson;
}

export function PersonEditor({ person }: PersonEditorProps) {
  const editor = useContentEditor<StaffPerson, PersonValues, PersonInput>({
    record: person,
    listPath: PEOPLE_LIST_LINK.to,
    toValues: toPersonValues,
    validate: PERSON_RULES,
    mutation: useSavePerson(),
  });
  const { form, saveInput } = editor;

  return (
    <EditorPage
      title={person ? 'Edit person' : 'New person'}
      parent={PEOPLE_LIST_LINK}
      editor={editor}
      submitLabel={person ? 'Save changes' : 'Publish'}
      onSubmit={form.onSubmit((values) => saveInput(toPersonInput(values)))}
      actions={person && <PersonActions person={person} />}
      summary={person && <LinkedTipOffs personId={person.id} />}
      preview={<PersonPreview values={form.values} />}
    >
      <SectionCard title="Person">
        <SimpleGrid cols={2}>
          <NativeSelect
            label="List"
            data={toOptions(PERSON_KIND_LABELS)}
            {...form.getInputProps('kind')}
          />
          <TextInput label="Name (if known)" {...form.getInputProps('name')} />
        </SimpleGrid>
        <CountedTextarea
          label="Age and description"
          description="Put what identifies them first. The list shows only the start."
          characterLimit={MAX_DESCRIPTION_LENGTH}
          minRows={3}
          {...form.getInputProps('ageOrDescription')}
        />
        <ImageField
          label="Photo"
          value={form.values.imageId}
          error={form.errors.imageId}
          onChange={(imageId) => form.setFieldValue('imageId', imageId)}
        />
      </SectionCard>
      <SectionCard title="Investigation">
        <SimpleGrid cols={2}>
          <StationField form={form} />
          <NativeSelect
            label="Province"
            data={PROVINCE_OPTIONS}
            {...form.getInputProps('province')}
          />
          <TextInput
            label="Case number"
            description="For example, CAS 41/01/2027."
            {...form.getInputProps('caseNumber')}
          />
          <TextInput
            type="date"
            label="Date reported"
            max={toDateInput(new Date())}
            {...form.getInputProps('dateReported')}
          />
        </SimpleGrid>
      </SectionCard>
    </EditorPage>
  );
}

function PersonActions({ person }: Required<PersonEditorProps>) {
  const setVisibility = useSetPersonVisibility(person.id);

  return (
    <>
      <PublicationBadge status={person.active ? 'published' : 'withdrawn'} />
      <VisibilityButton
        isActive={person.active}
        noun="entry"
        withdrawalEffect="The photo stops being served at once, and each phone erases its copy of the entry when it next connects."
        mutation={setVisibility}
      />
    </>
  );
}
