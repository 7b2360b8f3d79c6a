import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common';

import { DeleteMyDataDialog } from './DeleteMyDataDialog';

export function DeleteMyDataRow() {
  const { t } = useTranslation('submissions');
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  return (
    <>
      <ListRow
        icon="trash-can-outline"
        tint="red"
        textColor="red"
        title={t('deleteData.action')}
        subtitle={t('deleteData.actionHint')}
        onPress={() => setIsDialogVisible(true)}
      />
      <DeleteMyDataDialog isVisible={isDialogVisible} onClose={() => setIsDialogVisible(false)} />
    </>
  );
}
