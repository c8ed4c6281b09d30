import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { MessageState } from '../../components/MessageState';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { NewerSchemaError } from '../../database/migrations/applyMigrations';
import { useServices } from '../../hooks/useServices';

export function StartupFailedScreen({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation();
  const { start } = useServices();
  const message = t(
    error instanceof NewerSchemaError ? 'common.startupFailed.newerVersion' : 'common.startupFailed.message',
  );
  return (
    <Screen>
      <ScreenScrollView>
        <MessageState icon="database-alert" iconColor="error" title={t('common.startupFailed.title')} message={message}>
          <Button label={t('common.retry')} onPress={start} />
        </MessageState>
      </ScreenScrollView>
    </Screen>
  );
}
