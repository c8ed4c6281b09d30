import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLiveState } from '../hooks/useLiveState';

import { Banner } from './Banner';

/** Renders nothing while writes succeed. */
export function WriteFailureBanner(): ReactElement | null {
  const { t } = useTranslation();
  const hasWriteFailure = useLiveState((state) => state.hasWriteFailure);
  if (!hasWriteFailure) return null;
  return (
    <Banner
      tone="error"
      icon="content-save-alert"
      title={t('dashboard.writeFailure.title')}
      message={t('dashboard.writeFailure.message')}
    />
  );
}
