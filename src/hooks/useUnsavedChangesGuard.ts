import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFeedback } from './useFeedback';

/** Asks before the user leaves the screen by any way, while `hasUnsavedChanges` is true. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showDialog } = useFeedback();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const choice = await showDialog({
      title: t('common.unsavedChanges.title'),
      message: t('common.unsavedChanges.message'),
      actions: [{ choice: 'discard', label: t('common.discard'), variant: 'danger' }],
      dismissLabel: t('common.unsavedChanges.keep'),
    });
    if (choice === 'discard') navigation.dispatch(data.action);
  });
}
