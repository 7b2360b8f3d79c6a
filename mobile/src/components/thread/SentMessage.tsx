import type { SubmissionMessage } from '@qapha/api-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common';
import { SentPhoto } from '@/components/photos/SentPhoto';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme';
import type { LocalSubmission } from '@/types/submissions';
import { joinDetails } from '@/utils/text';

import { MESSAGE_PHOTO_SIZE, ThreadMessage } from './ThreadMessage';

interface SentMessageProps {
  submission: LocalSubmission;
  message: SubmissionMessage;
  previousMessage?: SubmissionMessage;
}

export function SentMessage({ submission, message, previousMessage }: SentMessageProps) {
  const { t } = useTranslation('submissions');
  const { formatDay, formatTime } = useFormatters();
  const { author, body, photoId, createdAt } = message;
  const day = formatDay(createdAt);
  const isFirstOfDay = !previousMessage || formatDay(previousMessage.createdAt) !== day;

  function getCaption(): string {
    if (author === 'staff') return formatTime(createdAt);
    // The server records only the day of an update to a complaint.
    if (submission.kind === 'complaint') return t('detail.sent');
    return joinDetails(formatTime(createdAt), t('detail.sent'));
  }

  return (
    <View style={styles.container}>
      {isFirstOfDay && (
        <Text variant="caption" isCentered>
          {day}
        </Text>
      )}
      <ThreadMessage
        staffName={author === 'staff' ? t(`detail.staff.${submission.kind}`) : undefined}
        body={body}
        caption={getCaption()}
        photo={
          photoId && (
            <SentPhoto
              submission={submission}
              photoId={photoId}
              position={1}
              size={MESSAGE_PHOTO_SIZE}
            />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
});
