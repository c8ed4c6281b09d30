import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { MessageState } from '../../components/MessageState';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { useLiveState } from '../../hooks/useLiveState';

/** The services live outside React, so a trip keeps recording behind this screen. */
export function RenderFailedScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const isTripOpen = useLiveState((state) => state.trip !== null);
  const message = t(isTripOpen ? 'common.screenFailed.stillRecording' : 'common.screenFailed.message');
  return (
    <Screen>
      <ScreenScrollView>
        <MessageState
          icon="alert-circle-outline"
          iconColor="error"
          title={t('common.screenFailed.title')}
          message={message}
        >
          <Button label={t('common.screenFailed.reload')} onPress={() => resetErrorBoundary()} />
        </MessageState>
      </ScreenScrollView>
    </Screen>
  );
}
