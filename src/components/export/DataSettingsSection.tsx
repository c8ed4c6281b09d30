import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../Card';
import { ListRow } from '../ListRow';
import { Section } from '../Section';

import { BackupRow } from './BackupRow';
import { ImportRow } from './ImportRow';
import { useRestore } from './useRestore';

export function DataSettingsSection(): ReactElement {
  const { t } = useTranslation();
  const restore = useRestore();
  return (
    <Section title={t('data.section')}>
      <ListCard>
        <BackupRow />
        <ListRow
          icon="backup-restore"
          title={t('data.restore.title')}
          subtitle={t('data.restore.subtitle')}
          onPress={restore.chooseBackup}
        />
        <ImportRow />
      </ListCard>
      {restore.dialog}
    </Section>
  );
}
