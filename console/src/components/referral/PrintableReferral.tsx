import { mdiShieldLockOutline } from '@mdi/js';
import type { ReferralSheet } from '@qapha/api-types';

import { getPhotoUrl } from '@/api/submissions';
import { Icon } from '@/components/common/Icon';
import { formatDateTime } from '@/utils/dates';
import { KINDS } from '@/utils/triage/kinds';
import { getSubjectLabel, PRIORITY_LABELS } from '@/utils/triage/labels';

import classes from './PrintableReferral.module.css';

interface PrintableReferralProps {
  submissionId: string;
  sheet: ReferralSheet;
}

export function PrintableReferral({ submissionId, sheet }: PrintableReferralProps) {
  const { referral } = sheet;
  const subject = [getSubjectLabel(sheet), sheet.stationName].filter(Boolean).join(', ');
  const fields = {
    'Referred to': referral.destination,
    'Case number': referral.caseNumber ?? 'Not given',
    Priority: PRIORITY_LABELS[sheet.priority],
    Subject: subject,
    'Referred on': formatDateTime(referral.createdAt),
    'Referred by': referral.author.name,
  };

  return (
    <article aria-label="Referral sheet" className={classes.sheet}>
      <div className={classes.heading}>
        <Icon path={mdiShieldLockOutline} size={36} />
        <h2>
          {KINDS[sheet.kind].name} referral {sheet.ref}
        </h2>
        <span className={classes.stamp}>Confidential</span>
      </div>
      <dl className={classes.fields}>
        {Object.entries(fields).map(([label, value]) => (
          <div key={label}>
            <dt>{label}</dt>
            <dd>{value}</dd>
          </div>
        ))}
      </dl>
      <h3>Summary</h3>
      <p className={classes.summary}>{referral.summary}</p>
      {referral.photoIds.length > 0 && (
        <>
          <h3>Photos</h3>
          <div className={classes.photos}>
            {referral.photoIds.map((photoId, index) => (
              <img
                key={photoId}
                src={getPhotoUrl(submissionId, photoId)}
                alt={`Photo ${index + 1}`}
              />
            ))}
          </div>
        </>
      )}
      <p className={classes.footnote}>
        This information came from the public through Qapha and has not been verified. The
        reporter’s details are withheld. Send questions to the centre, quoting {sheet.ref}.
      </p>
    </article>
  );
}
