import { Title } from '@mantine/core';

interface GroupHeadingProps {
  children: string;
}

/** A small heading in capitals, for a group within a card or dialog. */
export function GroupHeading({ children }: GroupHeadingProps) {
  return (
    <Title order={3} fz={12} fw={800} c="dimmed" tt="uppercase" lts="0.05em">
      {children}
    </Title>
  );
}
