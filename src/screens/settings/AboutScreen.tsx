import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import appIcon from '../../../assets/icon/about.png';
import { version } from '../../../package.json';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';

const APP_ICON_SIZE = 88;

const SECTIONS = [
  {
    name: 'privacy',
    color: 'secondary',
    rows: [
      { key: 'privacy.storage', icon: 'shield-lock' },
      { key: 'privacy.map', icon: 'map' },
      { key: 'privacy.sharing', icon: 'share-variant' },
    ],
  },
  {
    name: 'safety',
    color: 'primary',
    rows: [
      { key: 'safety.attention', icon: 'steering' },
      { key: 'safety.accuracy', icon: 'sign-caution' },
      { key: 'safety.adapter', icon: 'engine' },
    ],
  },
  {
    name: 'credits',
    color: 'tertiary',
    rows: [
      { key: 'credits.fonts', icon: 'format-font' },
      { key: 'credits.icons', icon: 'shape' },
    ],
  },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <Screen>
      <StackHeader title={t('settings.about.title')} />
      <ScreenScrollView>
        <View style={styles.identity}>
          <Image aria-hidden source={appIcon} style={[styles.icon, { borderColor: colors.outline }]} />
          <AppText variant="title">{t('common.appName')}</AppText>
          <AppText variant="label" color="secondaryText">
            {t('settings.about.version', { version })}
          </AppText>
          <AppText color="secondaryText" style={styles.tagline}>
            {t('settings.about.tagline')}
          </AppText>
        </View>
        {SECTIONS.map(({ name, color, rows }) => (
          <Section key={name} title={t(`settings.about.${name}.title`)}>
            <ListCard>
              {rows.map(({ key, icon }) => (
                <ListRow
                  key={key}
                  icon={icon}
                  iconColor={color}
                  title={t(`settings.about.${key}.title`)}
                  subtitle={t(`settings.about.${key}.text`)}
                />
              ))}
            </ListCard>
          </Section>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  icon: {
    width: APP_ICON_SIZE,
    height: APP_ICON_SIZE,
    marginBottom: spacing.sm,
    borderWidth: 1,
    borderRadius: APP_ICON_SIZE * 0.225,
  },
  tagline: { maxWidth: 300, marginTop: spacing.xs, textAlign: 'center' },
});
