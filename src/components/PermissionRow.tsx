import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';

interface PermissionRowProps {
  icon: IconName;
  title: string;
  /** What is missing and the action that fixes it. Null when the permission is granted. */
  problem: { message: string; actionLabel: string; onFix: () => void } | null;
}

export function PermissionRow({ icon, title, problem }: PermissionRowProps): ReactElement {
  const { t } = useTranslation();
  if (!problem) {
    return (
      <ListRow
        icon={icon}
        iconColor="success"
        title={title}
        subtitle={t('settings.permissions.allowed')}
        trailing={<Icon name="check" color="success" />}
      />
    );
  }
  return (
    <ListRow
      icon={icon}
      iconColor="warning"
      title={title}
      subtitle={problem.message}
      onPress={problem.onFix}
      trailing={
        <AppText variant="control" color="primary">
          {problem.actionLabel}
        </AppText>
      }
    />
  );
}
