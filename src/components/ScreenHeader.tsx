import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../theme/tokens';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { CONTENT_COLUMN } from './Screen';

interface TabHeaderProps {
  title: string;
  /** IconButtons. */
  actions?: ReactNode;
}

export function TabHeader({ title, actions }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="title" numberOfLines={1} style={styles.text}>
        {title}
      </AppText>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

interface StackHeaderProps extends TabHeaderProps {
  subtitle?: string;
  /** For a screen whose content is wider than the centered column. */
  isFullWidth?: boolean;
}

export function StackHeader({ title, subtitle, actions, isFullWidth }: StackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={[styles.header, isFullWidth && styles.fullWidth]}>
      <IconButton
        icon="arrow-left"
        label={t('common.back')}
        onPress={() => navigation.goBack()}
        style={styles.backButton}
      />
      <View style={styles.text}>
        <AppText role="heading" variant="heading" numberOfLines={1}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="label" color="secondaryText" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { ...CONTENT_COLUMN, flexDirection: 'row', alignItems: 'center', minHeight: MIN_TOUCH_SIZE + spacing.md },
  fullWidth: { maxWidth: '100%' },
  text: { flex: 1 },
  // The negative margins align the icons, rather than their touch targets, with the content's edges.
  backButton: { marginLeft: -spacing.md },
  actions: { flexDirection: 'row', marginRight: -spacing.md },
});
