import { Group, Paper, Skeleton, Stack } from '@mantine/core';

interface LoadingStateProps {
  rowCount?: number;
}

/** A skeleton in the shape of a `DataTable`. */
export function LoadingState({ rowCount = 6 }: LoadingStateProps) {
  return (
    <Paper role="status" aria-label="Loading" radius="lg" shadow="sm" p="lg">
      <Stack gap={28}>
        {Array.from({ length: rowCount }, (_, index) => (
          <Group key={index} gap="xl" wrap="nowrap">
            <Skeleton height={16} flex={3} />
            <Skeleton height={16} flex={5} />
            <Skeleton height={16} flex={2} />
          </Group>
        ))}
      </Stack>
    </Paper>
  );
}
