import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppDialog } from '../../components/AppDialog';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { IconDisc } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { spacing } from '../../theme/tokens';

const TOPICS = {
  guide: [
    { icon: 'power-plug', key: 'guide.plug' },
    { icon: 'key-variant', key: 'guide.ignition' },
    { icon: 'link-variant', key: 'guide.pair' },
    { icon: 'gesture-tap', key: 'guide.choose' },
  ],
  fixes: [
    { icon: 'power-plug', key: 'fixes.power' },
    { icon: 'cellphone-off', key: 'fixes.otherApps' },
    { icon: 'apple', key: 'fixes.iphone' },
    { icon: 'bluetooth', key: 'fixes.twoNames' },
  ],
} as const;

type Topic = keyof typeof TOPICS;

export function AdapterHelp(): ReactElement {
  const { t } = useTranslation();
  const [openTopic, setOpenTopic] = useState<Topic | null>(null);
  return (
    <Section title={t('adapter.help.title')}>
      <ListCard>
        <ListRow
          icon="power-plug"
          iconColor="secondary"
          title={t('adapter.help.guide.title')}
          subtitle={t('adapter.help.guide.subtitle')}
          onPress={() => setOpenTopic('guide')}
        />
        <ListRow
          icon="help-circle"
          iconColor="secondary"
          title={t('adapter.help.fixes.title')}
          subtitle={t('adapter.help.fixes.subtitle')}
          onPress={() => setOpenTopic('fixes')}
        />
      </ListCard>
      {openTopic && <HelpDialog topic={openTopic} onDismiss={() => setOpenTopic(null)} />}
    </Section>
  );
}

function HelpDialog({ topic, onDismiss }: { topic: Topic; onDismiss: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <AppDialog
      title={t(`adapter.help.${topic}.title`)}
      onDismiss={onDismiss}
      actions={<Button variant="secondary" label={t('common.done')} onPress={onDismiss} />}
    >
      {TOPICS[topic].map(({ icon, key }) => (
        <View key={key} style={styles.item}>
          <IconDisc name={icon} color="secondary" />
          <View style={styles.text}>
            <AppText variant="bodyStrong">{t(`adapter.help.${key}.title`)}</AppText>
            <AppText variant="label" color="secondaryText">
              {t(`adapter.help.${key}.text`)}
            </AppText>
          </View>
        </View>
      ))}
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.xs },
  text: { flex: 1, gap: spacing.xs },
});
