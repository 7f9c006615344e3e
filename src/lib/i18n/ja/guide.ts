import type { Translations } from '../en';

export const guide: Translations['guide'] = {
  title: '測り方',
  orientation: '搭載方向',
  mountedFrom: { front: '前面側から搭載', rear: '背面側から搭載' },
  rackFigure: '下記 6 つの寸法を示したラックの側面図',
  cableFigure: 'コネクタ長と曲げ半径を示したケーブルの図',
  instruction: {
    rackDepthMm:
      '前面扉の内側から背面扉の内側まで。ラッチや PDU が干渉する場合はその手前までです。',
    frontRailMm: 'D の起点から、前マウントアングルの取付面まで。',
    rearRailMm: 'D の起点から、後マウントアングルの外側の面まで。アングル間隔ではありません。',
    deviceDepthMm: '耳（取付金具）の裏側から背面パネルまで。',
    frontProtrusionMm: '固定するアングルから、機器正面のベゼルやハンドルの先端まで。',
    rearProtrusionMm: '機器の背面パネルから、電源ユニットのハンドルなどの先端まで。',
    connectorLengthMm:
      'パネルからケーブルを曲げ始められる位置まで。トランシーバーとブーツを含みます。',
    bendRadiusMm: 'データシートの最小曲げ半径。コネクタ長に加算します。',
    kitDepthMm: '機器正面側のアングルから、レールキットまたはケーブルマネジメントアームの端まで。',
  },
};
