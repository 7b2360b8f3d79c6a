import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  QueryContent,
  Screen,
  Skeleton,
  SkeletonList,
  StaleDataBanner,
} from '@/components/common';
import { PersonActions } from '@/components/people/PersonActions';
import { PersonSummary } from '@/components/people/PersonSummary';
import { usePerson } from '@/hooks/people/usePeople';
import type { ScreenProps } from '@/navigation/types';
import { radius } from '@/theme';

export function PersonDetailScreen({ navigation, route }: ScreenProps<'PersonDetail'>) {
  const { t } = useTranslation('people');
  const query = usePerson(route.params.personId);
  const skeleton = (
    <>
      <Skeleton height={320} borderRadius={radius.sheet} />
      <SkeletonList rowCount={2} />
    </>
  );

  return (
    <Screen
      title={query.data ? t(`detail.titles.${query.data.kind}`) : t('title')}
      banner={<StaleDataBanner query={query} />}
      footer={query.data && <PersonActions person={query.data} />}
    >
      <QueryContent query={query} skeleton={skeleton}>
        {(person) =>
          person ? (
            <PersonSummary person={person} />
          ) : (
            <EmptyState
              icon="account-check-outline"
              title={t('withdrawn.title')}
              message={t('withdrawn.message')}
              action={{ label: t('withdrawn.action'), onPress: navigation.goBack }}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
