import { buildDevice, buildSavedCheck } from '../../../test/builders';
import { getDeviceName } from './device';
import { sortChecks, sortDevices } from './sortRecords';

function sortModels(models: string[]): string[] {
  return sortDevices(models.map(model => buildDevice({ model }))).map(device => device.model);
}

describe('sortDevices', () => {
  test('sorts by the whole vendor before the model', () => {
    const devices = [
      buildDevice({ vendor: 'Acme Labs', model: 'A1' }),
      buildDevice({ vendor: 'Acme', model: 'Z1' }),
    ];

    expect(sortDevices(devices).map(getDeviceName)).toEqual(['Acme Z1', 'Acme Labs A1']);
  });

  test('ignores case and width', () => {
    expect(sortModels(['C', 'ｂ', 'a', 'D'])).toEqual(['a', 'ｂ', 'C', 'D']);
  });

  test('sorts numbers in numeric order', () => {
    expect(sortModels(['R7525', 'R740', 'R0090', 'R0'])).toEqual(['R0', 'R0090', 'R740', 'R7525']);
  });

  test('puts the older of two devices with one name first', () => {
    const devices = [
      buildDevice({ id: 'newer', createdAt: '2027-01-02T00:00:00.000Z' }),
      buildDevice({ id: 'older', createdAt: '2027-01-01T00:00:00.000Z' }),
    ];

    expect(sortDevices(devices).map(device => device.id)).toEqual(['older', 'newer']);
  });
});

describe('sortChecks', () => {
  const olderCheck = buildSavedCheck({
    id: 'older',
    createdAt: '2027-01-01T00:00:00.000Z',
    updatedAt: '2027-03-01T00:00:00.000Z',
  });
  const newerCheck = buildSavedCheck({ id: 'newer', createdAt: '2027-01-02T00:00:00.000Z' });

  test('sorts by creation time, newest first', () => {
    expect(sortChecks([olderCheck, newerCheck]).map(check => check.id)).toEqual(['newer', 'older']);
  });

  test('does not mutate its argument', () => {
    const checks = [olderCheck, newerCheck];

    sortChecks(checks);

    expect(checks.map(check => check.id)).toEqual(['older', 'newer']);
  });
});
