import type { Adapter } from './entities';
import { getFirstRow, type SqlExecutor, type SqlReader } from './sqlConnection';

export type AdapterAddress =
  { transport: 'bluetooth' | 'ble'; btAddress: string } | { transport: 'wifi'; host: string; port: number };

export interface StoredAdapter {
  vehicleId: string;
  address: AdapterAddress;
  label: string;
}

type AdapterRow = Omit<Adapter, 'supportedPids'> & { supportedPids: string };

function getAddress({ transport, btAddress, host, port }: AdapterRow): AdapterAddress | null {
  if (transport === 'wifi') return host !== null && port !== null ? { transport, host, port } : null;
  return btAddress !== null ? { transport, btAddress } : null;
}

/** Returns every vehicle's adapter. A row without a complete address cannot be connected, and is left out. */
export async function listAdapters(reader: SqlReader): Promise<StoredAdapter[]> {
  const rows = await reader.getAll<AdapterRow>('SELECT * FROM adapters');
  return rows.flatMap((row) => {
    const address = getAddress(row);
    return address ? [{ vehicleId: row.vehicleId, address, label: row.label }] : [];
  });
}

export async function getVehicleAdapter(reader: SqlReader, vehicleId: string): Promise<Adapter | null> {
  const row = await getFirstRow<AdapterRow>(reader, 'SELECT * FROM adapters WHERE vehicleId = ?', [vehicleId]);
  return row && { ...row, supportedPids: JSON.parse(row.supportedPids) as string[] };
}

/** Replaces the vehicle's adapter. */
export async function saveAdapter(transaction: SqlExecutor, adapter: Adapter): Promise<void> {
  await transaction.run(
    `INSERT OR REPLACE INTO adapters (id, vehicleId, transport, btAddress, host, port, label, supportedPids, lastConnectedAtMs)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      adapter.id,
      adapter.vehicleId,
      adapter.transport,
      adapter.btAddress,
      adapter.host,
      adapter.port,
      adapter.label,
      JSON.stringify(adapter.supportedPids),
      adapter.lastConnectedAtMs,
    ],
  );
}

export async function recordAdapterConnection(
  transaction: SqlExecutor,
  connection: Pick<Adapter, 'vehicleId' | 'supportedPids' | 'lastConnectedAtMs'>,
): Promise<void> {
  await transaction.run('UPDATE adapters SET supportedPids = ?, lastConnectedAtMs = ? WHERE vehicleId = ?', [
    JSON.stringify(connection.supportedPids),
    connection.lastConnectedAtMs,
    connection.vehicleId,
  ]);
}

export async function deleteAdapter(transaction: SqlExecutor, vehicleId: string): Promise<void> {
  await transaction.run('DELETE FROM adapters WHERE vehicleId = ?', [vehicleId]);
}
