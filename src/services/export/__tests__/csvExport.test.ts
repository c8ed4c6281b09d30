import { parse } from 'papaparse';

import { createNodeDependencies } from '../../../../dev/node/createNodeDependencies';
import { DEFAULT_VEHICLE } from '../../../../dev/node/defaultVehicle';
import { startTestServices } from '../../../../test/helpers/startTestServices';
import { insertFinishedTrip, insertTripWithPoints } from '../../../../test/helpers/tripFixtures';
import { ALL_VEHICLES } from '../../../database/tripFilter';

import { decodeText, shareFile, type Phone } from './exportHelpers';

const WEEK = { firstDate: '2027-01-04', lastDate: '2027-01-10' };

function startPhoneInLocale(languageTag: string) {
  const dependencies = createNodeDependencies();
  const locale = { ...dependencies.locale, languageTag, regionCode: languageTag.slice(-2) };
  return startTestServices({ ...dependencies, locale });
}

function shareReport(phone: Phone, vehicle = ALL_VEHICLES) {
  return shareFile(phone, phone.services.export.exportMileageReport({ vehicle, dateRange: WEEK }));
}

async function readReportRows(phone: Phone, vehicle = ALL_VEHICLES) {
  const text = decodeText(await shareReport(phone, vehicle));
  return parse<Record<string, string>>(text, { header: true, delimiter: ',', skipEmptyLines: 'greedy' }).data;
}

describe('mileage report', () => {
  test('lists the trips oldest first in local time, then the totals', async () => {
    const phone = await startTestServices();
    const { services } = phone;
    await insertFinishedTrip(services, {
      startedAtMs: Date.UTC(2027, 0, 10, 23, 55),
      distanceM: 5250,
      vehicleId: null,
    });
    await insertFinishedTrip(services, { title: 'Client', purpose: 'business', note: 'Site A', utcOffsetMinutes: 60 });
    const file = await shareReport(phone);
    expect(file.name).toBe('Waymeter mileage 2027-01-04 to 2027-01-10.csv');
    expect(decodeText(file).split('\r\n')).toEqual([
      'Date,Start,End,Title,Vehicle,Purpose,Note,Distance (km)',
      '2027-01-04,08:00,08:10,Client,Golf,Business,Site A,10.00',
      '2027-01-10,23:55,2027-01-11 00:05,Morning drive,Unassigned,,,5.25',
      ',,,,,,,',
      ',,,Business total,,,,10.00',
      ',,,Private total,,,,0.00',
      ',,,Total without a purpose,,,,5.25',
      ',,,Total,,,,15.25',
      '',
    ]);
  });

  test('covers only the selected period and vehicle', async () => {
    const phone = await startTestServices();
    const vehicleId = await phone.services.vehicles.addVehicle({ ...DEFAULT_VEHICLE, name: 'Van' });
    await insertFinishedTrip(phone.services, { vehicleId, distanceM: 1000 });
    await insertFinishedTrip(phone.services, { vehicleId, startedAtMs: Date.UTC(2027, 0, 11) });
    await insertFinishedTrip(phone.services);
    const rows = await readReportRows(phone, { kind: 'vehicle', vehicleId });
    expect(rows.at(-1)).toMatchObject({ Title: 'Total', 'Distance (km)': '1.00' });
  });

  test('follows the unit setting', async () => {
    const phone = await startTestServices();
    phone.services.settingsStore.setState({ unit: 'mph' });
    await insertFinishedTrip(phone.services);
    expect((await readReportRows(phone))[0]).toMatchObject({ 'Distance (mi)': '6.21' });
  });

  test('has a total equal to the sum of the rounded rows', async () => {
    const phone = await startTestServices();
    for (let index = 0; index < 300; index += 1) await insertFinishedTrip(phone.services, { distanceM: 1004 });
    const rows = await readReportRows(phone);
    expect(rows.filter((row) => row['Distance (km)'] === '1.00')).toHaveLength(300);
    expect(rows.at(-1)).toMatchObject({ 'Distance (km)': '300.00' });
  });

  test.each(['=1+1', '+1', '-1+2', '@SUM(A1)', ' =1+1', '=1+1\nsecond line'])('keeps %j as text', async (text) => {
    const phone = await startTestServices();
    const vehicleId = await phone.services.vehicles.addVehicle({ ...DEFAULT_VEHICLE, name: text });
    await insertFinishedTrip(phone.services, { title: text, note: text, vehicleId });
    expect((await readReportRows(phone))[0]).toMatchObject({
      Title: `'${text}`,
      Note: `'${text}`,
      Vehicle: `'${text}`,
    });
  });

  test('keeps separators, quotes, line breaks and emoji inside their cell', async () => {
    const phone = await startTestServices();
    const note = 'Café, "north";\nthen 🚗';
    await insertFinishedTrip(phone.services, { note });
    expect((await readReportRows(phone))[0]).toMatchObject({ Note: note, 'Distance (km)': '10.00' });
  });

  test('starts with a UTF-8 byte order mark', async () => {
    const { bytes } = await shareReport(await startTestServices());
    expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  });

  test.each([
    ['de-DE', ';;;Total;;;;1234,57'],
    ['fr-FR', ';;;Total;;;;1234,57'],
    ['de-CH', ';;;Total;;;;1234.57'],
    ['ar-EG', ',,,Total,,,,1234.57'],
  ])('uses the separators of spreadsheets in %s', async (languageTag, expectedRow) => {
    const phone = await startPhoneInLocale(languageTag);
    await insertFinishedTrip(phone.services, { distanceM: 1_234_567 });
    expect(decodeText(await shareReport(phone)).split('\r\n')).toContain(expectedRow);
  });
});

describe('trip CSV', () => {
  test('has a header and one row per point, with empty cells for unknown values', async () => {
    const phone = await startTestServices();
    const trip = await insertTripWithPoints(phone.services, 1200, () => ({ rpm: 1726 }));
    const lines = decodeText(await shareFile(phone, phone.services.export.exportTrip(trip.id, 'csv'))).split('\r\n');
    expect(lines.slice(0, 2)).toEqual([
      'time_utc,segment,latitude,longitude,altitude_m,speed_kmh,accuracy_m,distance_m,rpm,load_pct,coolant_c,oil_c,fuel_level_pct,consumption_lph,consumption_l100km',
      '2027-01-04T07:00:00.000Z,0,10.0000000,8.0000000,100.0,60.00,5.0,0.0,1726,,,,,,',
    ]);
    expect(lines.filter(Boolean)).toHaveLength(1201);
  });

  test('keeps a negative number a number with a decimal comma', async () => {
    const phone = await startPhoneInLocale('de-DE');
    const trip = await insertTripWithPoints(phone.services, 2, () => ({ lon: -8.5 }));
    expect(decodeText(await shareFile(phone, phone.services.export.exportTrip(trip.id, 'csv')))).toContain(
      ';-8,5000000;',
    );
  });
});
