import type { Translations } from '../en';

export const report: Translations['report'] = {
  cablesHeading: 'ケーブル（コネクタ長 + 曲げ半径）',
  cable: { front: '{{kind}}（前面）', rear: '{{kind}}（背面）' },
  noCables: '入力なし',
  orientation: '搭載方向',
  faceSide: { front: '前面側から搭載', rear: '背面側から搭載' },
  kitRange: '対応間隔',
  notChecked: '未確認',
  notes: '備考',
  verdict: '判定',
  scaleNote: '奥行方向のみ縮尺どおりです。',
  clearanceNote: 'クリアランスは上記のアングル位置での値です。',
};
