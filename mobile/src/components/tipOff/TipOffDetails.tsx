import { useTranslation } from 'react-i18next';

import { LabelledValue } from '@/components/common';
import { LinkedPersonCard } from '@/components/people/LinkedPersonCard';
import { useFormatters } from '@/hooks/useFormatters';
import type { TipOffFormValues } from '@/types/submissions';
import { formatCoordinates } from '@/utils/coordinates';
import { formatPhoneNumber } from '@/utils/formatPhoneNumber';

interface TipOffDetailsProps {
  values: TipOffFormValues;
}

/** The optional fields of a tip-off that have a value. */
export function TipOffDetails({ values }: TipOffDetailsProps) {
  const { t } = useTranslation(['tipOff', 'submissions']);
  const { formatDateTime } = useFormatters();
  const { incidentAt, location, personOfInterestId } = values;
  return (
    <>
      <LabelledValue label={t('when.title')} value={incidentAt && formatDateTime(incidentAt)} />
      <LabelledValue label={t('where.title')} value={location && formatCoordinates(location)} />
      <LabelledValue label={t('who.title')} value={values.suspectInfo.trim()} />
      <LabelledValue label={t('submissions:form.name')} value={values.reporterName.trim()} />
      <LabelledValue
        label={t('submissions:form.phone')}
        value={formatPhoneNumber(values.reporterPhone)}
      />
      {personOfInterestId && <LinkedPersonCard personId={personOfInterestId} />}
    </>
  );
}
