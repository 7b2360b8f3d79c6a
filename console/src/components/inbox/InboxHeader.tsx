import { Button, Center, Group, Indicator, Stack, Title } from '@mantine/core';
import {
  mdiCloudOffOutline,
  mdiKeyboardOutline,
  mdiPhonePlusOutline,
  mdiTuneVariant,
} from '@mdi/js';
import { useRef, useState } from 'react';

import { useInboxSummary } from '@/api/inbox';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Notice } from '@/components/common/Notice';
import { PillGroup } from '@/components/common/PillGroup';
import { SearchInput } from '@/components/common/SearchInput';
import { PhoneTipOffDialog } from '@/components/phoneTipOff/PhoneTipOffDialog';
import { useShortcut } from '@/hooks/triage/useShortcut';
import { toOptions } from '@/utils/labels';
import { formatNumber } from '@/utils/text';
import {
  countActiveFilters,
  type InboxFilterChanges,
  type InboxFilters,
} from '@/utils/triage/filters';
import { KINDS } from '@/utils/triage/kinds';
import { VIEW_LABELS } from '@/utils/triage/labels';
import { MAX_SEARCH_LENGTH } from '@/utils/triage/limits';
import { SHORTCUTS } from '@/utils/triage/shortcuts';

import { InboxFilterPanel } from './InboxFilterPanel';

interface InboxHeaderProps {
  filters: InboxFilters;
  onChange: (changes: InboxFilterChanges) => void;
  onShowHelp: () => void;
}

export function InboxHeader({ filters, onChange, onShowHelp }: InboxHeaderProps) {
  const { pluralName, countKey } = KINDS[filters.kind];
  const summary = useInboxSummary();
  const filterCount = countActiveFilters(filters);
  const [isFilterPanelOpen, setIsFilterPanelOpen] = useState(filterCount > 0);
  const [isPhoneDialogOpen, setIsPhoneDialogOpen] = useState(false);
  const searchInput = useRef<HTMLInputElement>(null);

  const viewOptions = toOptions(VIEW_LABELS).map(({ value, label }) => {
    const count = value === 'all' || value === 'closed' ? 0 : summary.data?.[countKey]?.[value];
    return { value, label: count ? `${label} ${formatNumber(count)}` : label };
  });
  const viewIndex = viewOptions.findIndex(({ value }) => value === filters.view);

  useShortcut('switchView', () => onChange({ view: viewOptions[viewIndex + 1]?.value ?? 'open' }));
  useShortcut('search', () => searchInput.current?.focus());
  useShortcut('enterPhoneTipOff', () => setIsPhoneDialogOpen(true), filters.kind === 'tip');

  return (
    <Stack gap="sm" px="lg" py="md">
      <Group gap={4} wrap="nowrap">
        <Title order={1} flex={1} textWrap="nowrap">
          {pluralName}
        </Title>
        <IconButton icon={mdiKeyboardOutline} label="Keyboard shortcuts" onClick={onShowHelp} />
        {filters.kind === 'tip' && (
          <Button
            variant="light"
            size="xs"
            leftSection={<Icon path={mdiPhonePlusOutline} size={16} />}
            onClick={() => setIsPhoneDialogOpen(true)}
          >
            Phone tip-off
          </Button>
        )}
      </Group>
      <Group gap="xs" wrap="nowrap">
        <SearchInput
          ref={searchInput}
          flex={1}
          label="Search text or reference"
          maxLength={MAX_SEARCH_LENGTH}
          value={filters.q ?? ''}
          // A new search covers every view. Refining it keeps a view chosen since.
          onSearch={(q) => onChange(filters.q ? { q } : { q, view: undefined })}
          onFocus={(event) => event.currentTarget.select()}
          onKeyDown={(event) =>
            ['Enter', 'Escape'].includes(event.key) && event.currentTarget.blur()
          }
          rightSection={
            <Center
              w={24}
              h={24}
              bdrs="xl"
              fz="xs"
              fw={700}
              c="var(--mantine-color-gray-light-color)"
              bg="var(--mantine-color-gray-light)"
              aria-hidden
            >
              {SHORTCUTS.search.key}
            </Center>
          }
        />
        <Indicator
          label={filterCount}
          size={18}
          offset={3}
          zIndex={1}
          disabled={filterCount === 0}
          display="flex"
        >
          <IconButton
            icon={mdiTuneVariant}
            label="Filters"
            variant="default"
            size={42}
            aria-expanded={isFilterPanelOpen}
            onClick={() => setIsFilterPanelOpen(!isFilterPanelOpen)}
          />
        </Indicator>
      </Group>
      {isFilterPanelOpen && <InboxFilterPanel filters={filters} onChange={onChange} />}
      <PillGroup
        label="View"
        options={viewOptions}
        value={filters.view}
        onChange={(view) => onChange({ view })}
      />
      {summary.isRefetchError && (
        <Notice role="status" tint="amber" icon={mdiCloudOffOutline}>
          No connection to the server. This list may be out of date.
        </Notice>
      )}
      {isPhoneDialogOpen && <PhoneTipOffDialog onClose={() => setIsPhoneDialogOpen(false)} />}
    </Stack>
  );
}
