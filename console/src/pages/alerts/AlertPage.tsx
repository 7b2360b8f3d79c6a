import { useParams } from 'react-router';

import { useAlert } from '@/api/alerts';
import { ALERT_LIST_LINK, AlertEditor } from '@/components/alerts/AlertEditor';
import { RecordLoader } from '@/components/content/RecordLoader';

export function NewAlertPage() {
  return <AlertEditor />;
}

export function AlertPage() {
  const { id = '' } = useParams();
  const query = useAlert(id);

  return (
    <RecordLoader title="Edit alert" parent={ALERT_LIST_LINK} query={query}>
      {(alert) => <AlertEditor key={id} alert={alert} />}
    </RecordLoader>
  );
}
