import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { DEFAULT_WIFI_ADDRESS } from '../../constants/adapter';
import { useObdState } from '../../hooks/useObdState';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme/tokens';

import { createWifiSchema } from './wifiSchema';

export function WifiForm(): ReactElement {
  const { t } = useTranslation();
  const { obd } = useServices();
  const address = useObdState((state) => state.adapter?.address);
  const { host, port } = address?.transport === 'wifi' ? address : DEFAULT_WIFI_ADDRESS;
  const form = useForm({ resolver: zodResolver(createWifiSchema(t)), defaultValues: { host, port: String(port) } });

  const submitForm = form.handleSubmit((values) => {
    Keyboard.dismiss();
    obd.connectAdapter({ address: { transport: 'wifi', ...values }, label: `${values.host}:${values.port}` });
  });

  return (
    <>
      <AppText variant="label" color="secondaryText" style={styles.hint}>
        {t('adapter.wifi.hint')}
      </AppText>
      <View style={styles.fields}>
        <View style={styles.host}>
          <FormTextField
            control={form.control}
            name="host"
            label={t('adapter.wifi.host')}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('port')}
          />
        </View>
        <View style={styles.port}>
          <FormTextField
            control={form.control}
            name="port"
            label={t('adapter.wifi.port')}
            inputMode="numeric"
            returnKeyType="go"
            onSubmitEditing={() => submitForm()}
          />
        </View>
      </View>
      <Button label={t('adapter.wifi.submit')} icon="wifi" onPress={() => submitForm()} />
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.xs },
  fields: { flexDirection: 'row', gap: spacing.md },
  host: { flex: 2 },
  port: { flex: 1 },
});
