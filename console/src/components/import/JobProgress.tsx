import { Group, Progress, Text } from '@mantine/core';
import type { ImportPhase, ImportProgress } from '@qapha/api-types';

import { SectionCard } from '@/components/common/SectionCard';

const PHASE_LABELS: Record<ImportPhase, string> = {
  reading: 'Reading the file',
  comparing: 'Comparing with what is stored',
  saving: 'Saving',
};

interface JobProgressProps {
  isPreview: boolean;
  progress?: ImportProgress;
}

export function JobProgress({
  isPreview,
  progress = { phase: 'reading', fraction: 0 },
}: JobProgressProps) {
  const phases = isPreview ? ['reading', 'comparing'] : Object.keys(PHASE_LABELS);
  const percent = Math.floor(
    ((phases.indexOf(progress.phase) + progress.fraction) / phases.length) * 100,
  );

  return (
    <SectionCard
      title={isPreview ? 'Checking every row' : 'Importing'}
      description={
        isPreview
          ? 'Nothing is stored yet.'
          : 'The app shows the changes only once all of them are saved. The import continues if you leave this page.'
      }
    >
      <Progress
        aria-label="Progress"
        value={percent}
        size="xl"
        radius="xl"
        transitionDuration={300}
      />
      <Group justify="space-between">
        <Text role="status" size="sm">
          {PHASE_LABELS[progress.phase]}…
        </Text>
        <Text size="sm" fw={700}>
          {percent}%
        </Text>
      </Group>
    </SectionCard>
  );
}
