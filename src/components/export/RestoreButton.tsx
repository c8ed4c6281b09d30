import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';

import { useRestore } from './useRestore';

export function RestoreButton(): ReactElement {
  const { t } = useTranslation();
  const { chooseBackup, dialog } = useRestore();
  return (
    <>
      <Button label={t('data.restore.title')} icon="backup-restore" variant="text" onPress={chooseBackup} />
      {dialog}
    </>
  );
}
