import { useParams } from 'react-router';

import { useAlert } from '@/api/alerts';
import { ContentPageEditor, PAGE_LIST_LINK } from '@/components/alerts/ContentPageEditor';
import { RecordLoader } from '@/components/content/RecordLoader';

export function NewContentPage() {
  return <ContentPageEditor />;
}

export function ContentPage() {
  const { id = '' } = useParams();
  const query = useAlert(id);

  return (
    <RecordLoader title="Edit page" parent={PAGE_LIST_LINK} query={query}>
      {(page) => <ContentPageEditor key={id} page={page} />}
    </RecordLoader>
  );
}
