import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  EmptyState,
  ListGroup,
  ListRow,
  QueryContent,
  Screen,
  SkeletonList,
  StaleDataBanner,
  Text,
} from '@/components/common';
import { useServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigation/types';
import { createSocialChannelsQuery } from '@/services/api/social';
import type { IconName } from '@/types/icons';
import { openWebUrl } from '@/utils/links';

// Staff type the platform's name as free text.
const PLATFORM_ICONS: [RegExp, IconName][] = [
  [/facebook/i, 'facebook'],
  [/instagram/i, 'instagram'],
  [/youtube/i, 'youtube'],
  [/whatsapp/i, 'whatsapp'],
  [/linkedin/i, 'linkedin'],
  [/tiktok/i, 'music-note'],
  [/twitter|^x\b/i, 'at'],
];

function getPlatformIcon(platform: string): IconName {
  return PLATFORM_ICONS.find(([pattern]) => pattern.test(platform))?.[1] ?? 'web';
}

/** Omits the scheme, and lets the line wrap after a slash with a zero-width space. */
function formatChannelUrl(url: string): string {
  return url.replace(/^https:\/\/(www\.)?|\/$/g, '').replaceAll('/', '/\u200b');
}

export function SocialScreen({ navigation }: ScreenProps<'Social'>) {
  const { t } = useTranslation(['social', 'common']);
  const { http } = useServices();
  const query = useQuery(createSocialChannelsQuery(http));

  return (
    <Screen title={t('title')} banner={<StaleDataBanner query={query} />} onRefresh={query.refetch}>
      <QueryContent query={query} skeleton={<SkeletonList />}>
        {({ items: channels }) =>
          channels.length === 0 ? (
            <EmptyState
              icon="share-variant-outline"
              title={t('emptyTitle')}
              message={t('emptyMessage')}
              action={{ label: t('common:actions.checkAgain'), onPress: query.refetch }}
            />
          ) : (
            <>
              <Text color="textSecondary">{t('introduction')}</Text>
              <ListGroup>
                {channels.map(({ id, platform, handleUrl }) => (
                  <ListRow
                    key={id}
                    role="link"
                    icon={getPlatformIcon(platform)}
                    title={platform}
                    subtitle={formatChannelUrl(handleUrl)}
                    trailingIcon="open-in-new"
                    onPress={() => openWebUrl(handleUrl)}
                  />
                ))}
              </ListGroup>
              <Banner
                icon="eye-outline"
                message={t('publicWarning')}
                action={{
                  label: t('sendTipOff'),
                  onPress: () => navigation.navigate('TipOffForm'),
                }}
              />
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
