import type { Translations } from '../en';

export const geometry: Translations['geometry'] = {
  rail: { front: '前アングル', rear: '後アングル' },
  mountingHint: {
    bothRails: '機器本体を前後のアングルで支えます。アングル間隔以上の機器奥行が必要です。',
    railKit:
      'キット奥行は任意です。{{rail}}から、キットまたはケーブルマネジメントアームの端までを入力します。',
    singleRail: '耳（取付金具）で{{rail}}だけに固定します。アングル間隔は判定に影響しません。',
  },
  reversedHint: '機器の正面が背面扉を向きます',
  addCable: 'ケーブルを追加',
  cable: 'ケーブル {{number}}',
  cableKind: 'ケーブルの種類',
  removeCable: 'ケーブル {{number}} を削除',
  cableRemoved: 'ケーブルを削除しました',
  rackSide: '引き出す側',
  swapSide: 'ケーブルを反対側に切り替えます',
  presetHint: '目安です。データシートで確認してください',
  noCables:
    'プラグとケーブルの曲げは、ハンドルより奥行を取りがちです。まず電源ケーブルを追加してください。',
  cableLimit: 'ケーブルは {{limit}} 本までです。判定に影響するのは各側で最も長い 1 本です。',
};
