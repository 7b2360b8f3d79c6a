import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/common';
import { type ColorName, createStyles, spacing } from '@/theme';

export const MESSAGE_PHOTO_SIZE = 148;

interface ThreadMessageProps {
  /** Set for a staff reply; a message without it is the user's own. */
  staffName?: string;
  body: string;
  caption: string;
  captionColor?: ColorName;
  photo?: ReactNode;
}

export function ThreadMessage({
  staffName,
  body,
  caption,
  captionColor,
  photo,
}: ThreadMessageProps) {
  const styles = useStyles();
  return (
    <View style={[styles.message, !staffName && styles.ownMessage]}>
      <View style={[styles.body, staffName ? styles.staffBody : styles.ownBody]}>
        {staffName && (
          <Text variant="captionStrong" color="accent">
            {staffName}
          </Text>
        )}
        {photo && <View style={styles.photo}>{photo}</View>}
        <Text color={staffName ? 'text' : 'onBrand'}>{body}</Text>
      </View>
      <Text variant="caption" color={captionColor} style={styles.caption}>
        {caption}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  message: { alignItems: 'flex-start', gap: spacing.xs },
  ownMessage: { alignItems: 'flex-end' },
  body: {
    maxWidth: '84%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: spacing.xl,
  },
  staffBody: { borderBottomLeftRadius: 6, backgroundColor: colors.card, ...shadows.card },
  ownBody: { borderBottomRightRadius: 6, backgroundColor: colors.brand },
  photo: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  caption: { paddingHorizontal: spacing.sm },
}));
