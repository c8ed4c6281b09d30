import type { TFunction } from 'i18next';
import { z } from 'zod';

import { DEFAULT_WIFI_ADDRESS, MAX_PORT } from '../../constants/adapter';

/** Digits and dots alone also form a valid host name, but here they are a mistyped IP address. */
const NUMERIC_HOST = /^[\d.]*$/;

export interface WifiFormValues {
  host: string;
  port: string;
}

function isValidHost(host: string): boolean {
  return (NUMERIC_HOST.test(host) ? z.ipv4() : z.hostname()).safeParse(host).success;
}

export function createWifiSchema(translate: TFunction): z.ZodType<typeof DEFAULT_WIFI_ADDRESS, WifiFormValues> {
  const portMessage = translate('adapter.wifi.portInvalid', { max: MAX_PORT });
  return z.object({
    host: z
      .string()
      .trim()
      // The numeric keys of many locales offer a comma where the dot would be.
      .overwrite((host) => host.replaceAll(',', '.'))
      .refine((host) => !host.includes(':'), { message: translate('adapter.wifi.hostHasPort'), abort: true })
      .refine(isValidHost, translate('adapter.wifi.hostInvalid', { example: DEFAULT_WIFI_ADDRESS.host })),
    port: z
      .string()
      .trim()
      .regex(/^\d+$/, portMessage)
      .transform(Number)
      .pipe(z.number(portMessage).min(1, portMessage).max(MAX_PORT, portMessage)),
  });
}
