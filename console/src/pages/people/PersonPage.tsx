import type { StaffPerson } from '@qapha/api-types';
import { useParams } from 'react-router';

import { usePerson } from '@/api/people';
import { Page } from '@/components/common/Page';
import { PreviewLayout } from '@/components/content/PreviewLayout';
import { PublicationBadge } from '@/components/content/PublicationBadge';
import { RecordLoader } from '@/components/content/RecordLoader';
import { LinkedTipOffs } from '@/components/people/LinkedTipOffs';
import { PersonEditor } from '@/components/people/PersonEditor';
import { toPersonValues } from '@/components/people/personForm';
import { PEOPLE_LIST_LINK } from '@/components/people/personLabels';
import { PersonPreview } from '@/components/people/PersonPreview';
import { useSession } from '@/hooks/useSession';
import { NotFoundPage } from '@/pages/NotFoundPage';
import { PUBLISHING_ROLES } from '@/utils/roles';

const TITLE = 'Person of interest';

export function NewPersonPage() {
  return PUBLISHING_ROLES.includes(useSession().role) ? <PersonEditor /> : <NotFoundPage />;
}

export function PersonPage() {
  const { id = '' } = useParams();
  const query = usePerson(id);
  const canPublish = PUBLISHING_ROLES.includes(useSession().role);

  return (
    <RecordLoader title={TITLE} parent={PEOPLE_LIST_LINK} query={query}>
      {(person) =>
        canPublish ? <PersonEditor key={id} person={person} /> : <ReadOnlyPerson person={person} />
      }
    </RecordLoader>
  );
}

interface ReadOnlyPersonProps {
  person: StaffPerson;
}

function ReadOnlyPerson({ person }: ReadOnlyPersonProps) {
  return (
    <Page
      title={TITLE}
      parent={PEOPLE_LIST_LINK}
      actions={<PublicationBadge status={person.active ? 'published' : 'withdrawn'} />}
    >
      <PreviewLayout preview={<PersonPreview values={toPersonValues(person)} />}>
        <LinkedTipOffs personId={person.id} />
      </PreviewLayout>
    </Page>
  );
}
