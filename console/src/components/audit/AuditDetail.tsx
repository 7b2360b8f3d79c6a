import { Text } from '@mantine/core';
import type { AuditEntry } from '@qapha/api-types';

import { formatAuditDetail } from '@/utils/audit/detail';

/** An entry for a list or a search holds up to 100 references. */
const MAX_EXPANDED_LENGTH = 120;
const SUMMARY_WORD_COUNT = 3;

interface AuditDetailProps {
  entry: AuditEntry;
}

export function AuditDetail({ entry }: AuditDetailProps) {
  const detail = formatAuditDetail(entry);
  const words = detail.split(' ');

  return (
    <Text component="div" size="sm" c="dimmed">
      {detail.length <= MAX_EXPANDED_LENGTH ? (
        detail
      ) : (
        <details>
          <summary style={{ cursor: 'pointer' }}>
            {words.slice(0, SUMMARY_WORD_COUNT).join(' ')} …
          </summary>
          {words.slice(SUMMARY_WORD_COUNT).join(' ')}
        </details>
      )}
    </Text>
  );
}
