import { Group, Image, Paper, Stack, Text } from '@mantine/core';
import {
  mdiChevronUp,
  mdiClockOutline,
  mdiHeartPulse,
  mdiMapMarker,
  mdiMapOutline,
  mdiShieldLockOutline,
} from '@mdi/js';

import { getImageUrl } from '@/api/images';
import { Icon } from '@/components/common/Icon';
import { Notice } from '@/components/common/Notice';
import { TintBadge } from '@/components/common/TintBadge';
import { PhonePreview, PreviewButton } from '@/components/content/PhonePreview';
import { formatDateTime } from '@/utils/dates';

import { type AlertValues, parseLocation } from './alertForm';
import { ALERT_TYPE_LABELS, ALERT_TYPE_STYLES, formatRegion } from './alertLabels';

interface AlertPreviewProps {
  values: AlertValues;
  publishedAt?: string;
}

export function AlertPreview({ values, publishedAt }: AlertPreviewProps) {
  const title = values.title.trim() || 'Your headline';
  const isEhw = values.module === 'ehw';

  if (values.module === 'gbv') {
    return (
      <PhonePreview screenTitle="Support">
        <Paper component={Stack} gap="sm" display="flex" radius="xl" shadow="sm" p="md">
          <Group justify="space-between" wrap="nowrap">
            <Text fw={700}>{title}</Text>
            <Icon path={mdiChevronUp} />
          </Group>
          <ImageAndBody values={values} />
        </Paper>
      </PhonePreview>
    );
  }

  return (
    <PhonePreview
      screenTitle={isEhw ? 'EHW' : 'Alert'}
      footer={
        values.hasTipOffForm && (
          <PreviewButton isPrimary icon={mdiShieldLockOutline} label="Send a tip-off" />
        )
      }
    >
      {isEhw ? (
        <TintBadge tint="green" icon={mdiHeartPulse}>
          EHW
        </TintBadge>
      ) : (
        <TintBadge {...ALERT_TYPE_STYLES[values.type]}>{ALERT_TYPE_LABELS[values.type]}</TintBadge>
      )}
      <Text fz={26} fw={800} lh={1.2}>
        {title}
      </Text>
      <Text size="xs" c="dimmed">
        {formatRegion(values.province)} · {publishedAt ? formatDateTime(publishedAt) : 'Now'}
      </Text>
      <ImageAndBody values={values} />
      {values.expiresAt && (
        <TintBadge tint="gray" icon={mdiClockOutline}>
          Ends: {formatDateTime(values.expiresAt)}
        </TintBadge>
      )}
      {parseLocation(values.location) && (
        <>
          <Notice tint="gray" icon={mdiMapMarker}>
            A map with a pin appears here.
          </Notice>
          <PreviewButton icon={mdiMapOutline} label="Open in maps" />
        </>
      )}
    </PhonePreview>
  );
}

function ImageAndBody({ values: { imageId, body } }: AlertPreviewProps) {
  return (
    <>
      {imageId && <Image src={getImageUrl(imageId)} alt="" fit="contain" mah={230} radius="lg" />}
      <Text fw={500} style={{ whiteSpace: 'pre-wrap' }}>
        {body.trim() || 'What you write appears here.'}
      </Text>
    </>
  );
}
