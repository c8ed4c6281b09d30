import { fullUUID, type Characteristic } from 'react-native-ble-plx';

/** The serial services of common adapters, in order of preference. */
const KNOWN_SERVICES = [
  { service: 'fff0', receive: 'fff1', send: 'fff2' },
  { service: '18f0', receive: '2af0', send: '2af1' },
  { service: 'ffe0', receive: 'ffe1', send: 'ffe1' },
  {
    service: 'e7810a71-73ae-499d-8c15-faa9aef0c3f2',
    receive: 'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f',
    send: 'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f',
  },
];

export interface SerialCharacteristics {
  receiver: Characteristic;
  sender: Characteristic;
}

/** Properties decide, because clones swap the roles of the known UUIDs. A UUID only breaks a tie. */
function findPair(candidates: Characteristic[], serviceUuid: string): SerialCharacteristics | undefined {
  const known = KNOWN_SERVICES.find(({ service }) => fullUUID(service) === serviceUuid);
  const characteristics = candidates.filter(({ serviceUUID }) => serviceUUID === serviceUuid);
  const receivers = characteristics.filter((item) => item.isNotifiable || item.isIndicatable);
  const senders = characteristics.filter((item) => item.isWritableWithResponse || item.isWritableWithoutResponse);
  const receiver = receivers.find(({ uuid }) => known && uuid === fullUUID(known.receive)) ?? receivers[0];
  const sender = senders.find(({ uuid }) => known && uuid === fullUUID(known.send)) ?? senders[0];
  return receiver && sender && { receiver, sender };
}

/** Returns the serial pair of the first known service that has one, otherwise of any service. */
export function selectSerialCharacteristics(characteristics: Characteristic[]): SerialCharacteristics | undefined {
  const serviceUuids = [
    ...KNOWN_SERVICES.map(({ service }) => fullUUID(service)),
    ...characteristics.map(({ serviceUUID }) => serviceUUID),
  ];
  return serviceUuids.map((serviceUuid) => findPair(characteristics, serviceUuid)).find((pair) => pair !== undefined);
}
