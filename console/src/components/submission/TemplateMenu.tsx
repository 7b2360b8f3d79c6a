import { Anchor, Menu, Text } from '@mantine/core';
import { mdiPencilOutline } from '@mdi/js';
import { useState } from 'react';
import { Link } from 'react-router';

import { useReplyTemplates } from '@/api/replyTemplates';
import { Icon } from '@/components/common/Icon';
import { useShortcut } from '@/hooks/triage/useShortcut';

interface TemplateMenuProps {
  onSelect: (body: string) => void;
}

export function TemplateMenu({ onSelect }: TemplateMenuProps) {
  const templates = useReplyTemplates().data ?? [];
  const [isOpen, setIsOpen] = useState(false);
  useShortcut('insertTemplate', () => setIsOpen(true));

  return (
    <Menu opened={isOpen} onChange={setIsOpen} position="top-start" width={340} returnFocus={false}>
      <Menu.Target>
        <Anchor
          component="button"
          type="button"
          size="sm"
          fw={700}
          py={6}
          style={{ whiteSpace: 'nowrap' }}
        >
          Use a template
        </Anchor>
      </Menu.Target>
      <Menu.Dropdown>
        {templates.map(({ id, title, body }) => (
          <Menu.Item key={id} onClick={() => onSelect(body)}>
            <Text size="sm" fw={700}>
              {title}
            </Text>
            <Text size="xs" c="dimmed" lineClamp={1}>
              {body}
            </Text>
          </Menu.Item>
        ))}
        {templates.length > 0 && <Menu.Divider />}
        <Menu.Item
          component={Link}
          to="/templates"
          leftSection={<Icon path={mdiPencilOutline} size={18} />}
        >
          Add or edit templates
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}
