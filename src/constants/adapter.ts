/** The factory setting of most Wi-Fi adapters. */
export const DEFAULT_WIFI_ADDRESS = { host: '192.168.0.10', port: 35000 };

export const MAX_PORT = 65_535;
