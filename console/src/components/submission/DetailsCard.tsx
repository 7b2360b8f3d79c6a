import { Anchor, Divider, Paper, Stack, Text } from '@mantine/core';
import type { SubmissionLink } from '@qapha/api-types';
import type { ReactNode } from 'react';
import { Link, useLocation } from 'react-router';

import { GroupHeading } from '@/components/common/GroupHeading';
import { formatDateTime, formatRelativeDateTime } from '@/utils/dates';
import { STATUS_LABELS } from '@/utils/labels';
import { getReferralSheetPath, getSubmissionPath, toCitizenTime } from '@/utils/triage/kinds';
import { CLOSE_REASON_LABELS, getSubjectLabel } from '@/utils/triage/labels';

import { DetailField } from './DetailField';
import { LocationText } from './LocationText';
import type { SubmissionProps } from './props';
import { ReporterDetails } from './ReporterDetails';
import { TriageFields } from './TriageFields';

export function DetailsCard({ submission }: SubmissionProps) {
  const { kind, lat, lng, person, closeReason, duplicateOf, duplicates, referrals } = submission;
  const { search } = useLocation();
  const incidentTime = submission.incidentAt ?? submission.incidentDate;

  const renderLink = ({ id, ref }: SubmissionLink) => (
    <Anchor
      key={id}
      component={Link}
      display="block"
      to={{ pathname: getSubmissionPath({ kind, id }), search }}
    >
      {ref}
    </Anchor>
  );

  return (
    <Paper component="section" aria-label="Details" radius="lg" shadow="sm" p="md">
      <Stack gap="sm">
        <GroupHeading>Details</GroupHeading>
        <DetailField label={kind === 'tip' ? 'Category' : 'Type'}>
          {getSubjectLabel(submission)}
        </DetailField>
        {person && (
          <DetailField label="About">
            {person.name ?? 'Unidentified'}
            <Text size="xs" c="dimmed">
              Case {person.caseNumber}
            </Text>
          </DetailField>
        )}
        <DetailField label="Incident">{incidentTime && formatDateTime(incidentTime)}</DetailField>
        {kind === 'tip' ? (
          <DetailField label="Location">
            {lat !== undefined && lng !== undefined && <LocationText lat={lat} lng={lng} />}
          </DetailField>
        ) : (
          <DetailField label="Station">{submission.stationName}</DetailField>
        )}
        <TriageFields submission={submission} />
        {closeReason && (
          <DetailField label="Reason for closing">{CLOSE_REASON_LABELS[closeReason]}</DetailField>
        )}
        {duplicateOf && <DetailField label="Duplicate of">{renderLink(duplicateOf)}</DetailField>}
        {duplicates.length > 0 && (
          <DetailField label="Duplicates">{duplicates.map(renderLink)}</DetailField>
        )}
        {submission.hasReporterDetails && (
          <DetailGroup heading="Reporter">
            <ReporterDetails submission={submission} />
          </DetailGroup>
        )}
        {referrals.length > 0 && (
          <DetailGroup heading="Referrals">
            {referrals.toReversed().map(({ id, createdAt, destination, caseNumber }) => (
              <DetailField key={id} label={formatRelativeDateTime(createdAt)}>
                <Anchor
                  component={Link}
                  lh={1.4}
                  to={{ pathname: getReferralSheetPath(submission, id), search }}
                >
                  {destination}
                </Anchor>
                {caseNumber && (
                  <Text size="xs" c="dimmed">
                    {caseNumber}
                  </Text>
                )}
              </DetailField>
            ))}
          </DetailGroup>
        )}
        <DetailGroup heading="History">
          {submission.statusEvents
            .map(({ status, createdAt }, index) => (
              <DetailField
                key={index}
                label={formatRelativeDateTime(
                  index === 0 ? toCitizenTime(kind, createdAt) : createdAt,
                )}
              >
                {STATUS_LABELS[status]}
              </DetailField>
            ))
            .reverse()}
        </DetailGroup>
      </Stack>
    </Paper>
  );
}

interface DetailGroupProps {
  heading: string;
  children: ReactNode;
}

function DetailGroup({ heading, children }: DetailGroupProps) {
  return (
    <>
      <Divider color="var(--qapha-border)" />
      <GroupHeading>{heading}</GroupHeading>
      {children}
    </>
  );
}
