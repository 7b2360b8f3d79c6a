import type { Complaint, Submission } from '@qapha/api-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Chip, LabelledValue, Text } from '@/components/common';
import { SentPhoto } from '@/components/photos/SentPhoto';
import { TipOffDetails } from '@/components/tipOff/TipOffDetails';
import { useComplaintStations } from '@/hooks/stations/useComplaintStations';
import { useFormatters } from '@/hooks/useFormatters';
import { createTipOffValues } from '@/services/forms/tipOffForm';
import { spacing } from '@/theme';
import type { LocalSubmission } from '@/types/submissions';
import { formatPhoneNumber } from '@/utils/formatPhoneNumber';

interface ReportCardProps {
  submission: LocalSubmission;
  thread: Submission;
}

/** The report as the server stored it. */
export function ReportCard({ submission, thread }: ReportCardProps) {
  const { t } = useTranslation(['submissions', 'tipOff', 'complaint']);
  const isTipOff = thread.kind === 'tip';
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text role="heading" variant="title">
          {isTipOff
            ? t(`tipOff:categories.${thread.category}`)
            : t(`complaint:types.${thread.type}`)}
        </Text>
        {submission.isAnonymous && <Chip label={t('anonymous')} icon="incognito" tint="green" />}
      </View>
      <Text>{thread.description}</Text>
      {isTipOff ? (
        <TipOffDetails values={createTipOffValues(thread)} />
      ) : (
        <ComplaintDetails complaint={thread} />
      )}
      {isTipOff && thread.photoIds.length > 0 && (
        <View style={styles.photos}>
          {thread.photoIds.map((photoId, index) => (
            <SentPhoto
              key={photoId}
              submission={submission}
              photoId={photoId}
              position={index + 1}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

interface ComplaintDetailsProps {
  complaint: Complaint;
}

function ComplaintDetails({ complaint }: ComplaintDetailsProps) {
  const { t } = useTranslation('complaint');
  const { formatDate } = useFormatters();
  const station = useComplaintStations().data?.find(({ id }) => id === complaint.stationId);
  const contactLines = [complaint.name, formatPhoneNumber(complaint.phone), complaint.email];
  return (
    <>
      <LabelledValue label={t('station.label')} value={station?.name} />
      <LabelledValue label={t('date.label')} value={formatDate(complaint.incidentDate)} />
      <LabelledValue label={t('contactLabel')} value={contactLines.filter(Boolean).join('\n')} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  photos: { flexDirection: 'row', gap: spacing.sm },
});
