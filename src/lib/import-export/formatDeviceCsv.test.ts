import { buildCable, buildDevice } from '../../../test/builders';
import { formatDeviceCsv } from './formatDeviceCsv';
import { planDeviceImport } from './planDeviceImport';

const HEADER_LINE =
  '\ufeffvendor,model,depth_mm,front_protrusion_mm,rear_protrusion_mm,mounting,min_spacing_mm,max_spacing_mm,kit_depth_mm,reversed,cables,notes,id\r\n';

test('writes a byte order mark and the header for an empty library', () => {
  expect(formatDeviceCsv([])).toBe(HEADER_LINE);
});

test('writes every field of a device', () => {
  const device = buildDevice({
    depthMm: 760.5,
    mounting: { type: 'railKit', minSpacingMm: 610, maxSpacingMm: 915, kitDepthMm: 845 },
    cables: [buildCable()],
    notes: '19", 2U',
  });

  expect(formatDeviceCsv([device])).toBe(
    `${HEADER_LINE}Acme,SX-2200,760.5,22,30,rail kit,610,915,845,no,power 50+45,"19"", 2U",device-1\r\n`,
  );
});

describe.each(['=SUM(A1)', '+1', '-48V', '@home', '=A1\nB2', "'=A1", "'90s"])(
  'the model %j',
  model => {
    test('is written as text', () => {
      expect(formatDeviceCsv([buildDevice({ model })])).toContain(`Acme,"'${model}",760`);
    });

    test('imports back as typed', () => {
      const { newRows } = planDeviceImport(formatDeviceCsv([buildDevice({ model })]), []);

      expect(newRows[0]?.device.model).toBe(model);
    });
  },
);
