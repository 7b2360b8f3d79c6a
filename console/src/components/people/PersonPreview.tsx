import { Avatar, Paper, Stack, Text } from '@mantine/core';
import {
  mdiMapMarkerOutline,
  mdiPhone,
  mdiPound,
  mdiShieldHomeOutline,
  mdiShieldLockOutline,
} from '@mdi/js';

import { getImageUrl } from '@/api/images';
import { TintBadge } from '@/components/common/TintBadge';
import { EntryCell } from '@/components/content/EntryCell';
import { PhonePreview, PreviewButton } from '@/components/content/PhonePreview';
import { formatDate } from '@/utils/dates';
import { PROVINCE_LABELS } from '@/utils/labels';

import type { PersonValues } from './personForm';
import { formatPersonName, PERSON_KIND_LABELS, PERSON_KIND_TINTS } from './personLabels';

interface PersonPreviewProps {
  values: PersonValues;
}

export function PersonPreview({ values }: PersonPreviewProps) {
  const details = [
    { icon: mdiShieldHomeOutline, label: 'Investigating station', text: values.stationName },
    { icon: mdiPound, label: 'Case number', text: values.caseNumber },
    {
      icon: mdiMapMarkerOutline,
      label: 'Province',
      text: values.province && PROVINCE_LABELS[values.province],
    },
  ];
  const footer = (
    <>
      <PreviewButton isPrimary icon={mdiShieldLockOutline} label="Submit information" />
      <PreviewButton icon={mdiPhone} label="Call investigating station" />
    </>
  );

  return (
    <PhonePreview screenTitle={`${PERSON_KIND_LABELS[values.kind]} person`} footer={footer}>
      <Avatar
        src={values.imageId && getImageUrl(values.imageId)}
        alt="The published photo"
        color="blue"
        bg="var(--mantine-color-gray-light)"
        radius={28}
        w="100%"
        h={250}
        styles={{ image: { objectFit: 'contain' } }}
      />
      {values.dateReported && (
        <TintBadge tint={PERSON_KIND_TINTS[values.kind]}>
          Reported {formatDate(values.dateReported)}
        </TintBadge>
      )}
      <Text fz={26} fw={800} lh={1.2}>
        {formatPersonName(values.name)}
      </Text>
      <Text fw={500} style={{ whiteSpace: 'pre-wrap' }}>
        {values.ageOrDescription}
      </Text>
      <Paper radius="xl" shadow="sm" p="md">
        <Stack gap="sm">
          {details.map(({ icon, label, text }) => (
            <EntryCell key={label} icon={icon} title={text || '–'} description={label} />
          ))}
        </Stack>
      </Paper>
    </PhonePreview>
  );
}
