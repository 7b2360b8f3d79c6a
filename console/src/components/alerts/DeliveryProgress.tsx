import { Progress, SimpleGrid, Text } from '@mantine/core';
import { mdiAlertCircleOutline } from '@mdi/js';
import type { PushProgress } from '@qapha/api-types';

import { Notice } from '@/components/common/Notice';
import { formatNumber } from '@/utils/text';

export function countProcessedPhones(push: PushProgress): number {
  return push.sentCount + push.failedCount + push.unregisteredCount;
}

interface DeliveryProgressProps {
  push: PushProgress;
}

export function DeliveryProgress({ push }: DeliveryProgressProps) {
  const isCompleted = push.status === 'completed';
  const isSending = push.status === 'sending';
  const processedCount = countProcessedPhones(push);
  // `recipientCount` is from the start of the send, and phones may have opted in or out since.
  const remainingCount = isCompleted ? 0 : Math.max(push.recipientCount - processedCount, 0);
  const percentage = remainingCount
    ? Math.floor((100 * processedCount) / push.recipientCount)
    : 100;
  const counts = [
    { label: 'Sent', count: push.sentCount },
    { label: isSending ? 'Waiting' : 'Not sent', count: remainingCount },
    { label: 'Failed', count: push.failedCount },
    { label: 'App removed', count: push.unregisteredCount },
  ];

  return (
    <>
      <Progress
        aria-label="Sending progress"
        value={percentage}
        color={isCompleted ? 'green.5' : 'blue'}
        radius="xl"
        animated={isSending}
      />
      <SimpleGrid component="dl" cols={counts.length} m={0}>
        {counts.map(({ label, count }) => (
          <div key={label}>
            <Text component="dt" size="xs" c="dimmed">
              {label}
            </Text>
            <Text component="dd" size="xl" fw={800}>
              {formatNumber(count)}
            </Text>
          </div>
        ))}
      </SimpleGrid>
      {push.relayError && (
        <Notice role="status" tint={isSending ? 'amber' : 'red'} icon={mdiAlertCircleOutline}>
          {isSending
            ? 'The push relay is failing. Sending continues by itself once it recovers.'
            : 'The push relay was failing when the send stopped. Tell whoever runs the server.'}{' '}
          Reason: {push.relayError}.
        </Notice>
      )}
      {push.deliveryError && (
        <Notice tint="gray">Reason for the last failed phone: {push.deliveryError}</Notice>
      )}
    </>
  );
}
