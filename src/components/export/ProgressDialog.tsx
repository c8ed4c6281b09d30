import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { radius, spacing } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useAppTheme';
import { joinQuantity } from '../../utils/formatter';
import { AppDialog } from '../AppDialog';
import { AppText } from '../AppText';
import { Button } from '../Button';

interface ProgressDialogProps {
  title: string;
  percent: number;
  isCancelling: boolean;
  onCancel: () => void;
}

export function ProgressDialog({ title, percent, isCancelling, onCancel }: ProgressDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const styles = useStyles();
  // The system suspends the work when the screen locks.
  useKeepAwake('fileOperation', { suppressDeactivateWarnings: true });
  return (
    <AppDialog
      title={title}
      message={t('data.progress.hint')}
      actions={
        <Button
          label={t(isCancelling ? 'data.progress.cancelling' : 'common.cancel')}
          variant="secondary"
          isBusy={isCancelling}
          onPress={onCancel}
        />
      }
    >
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.progress}
      >
        <AppText variant="numberLarge">{joinQuantity(formatPercent(percent))}</AppText>
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${percent}%` }]} />
        </View>
      </View>
    </AppDialog>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  progress: { gap: spacing.sm, marginBottom: spacing.sm },
  track: { height: spacing.sm, borderRadius: radius.round, backgroundColor: colors.outline },
  bar: { height: '100%', minWidth: spacing.sm, borderRadius: radius.round, backgroundColor: colors.primary },
}));
