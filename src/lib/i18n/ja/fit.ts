import type { Translations } from '../en';

export const fit: Translations['fit'] = {
  verdict: { OK: 'OK', Caution: '注意', NG: 'NG' },
  side: { front: '前面', rear: '背面' },
  clearance: { front: '前面クリアランス', rear: '背面クリアランス' },
  clearanceSummary: '前面 {{front}} · 背面 {{rear}} mm',
  railSpacing: 'アングル間隔',
  cableKind: { power: '電源', fiber: '光', dac: 'DAC', aoc: 'AOC', lan: 'LAN' },
  mounting: {
    bothRails: '前後固定',
    railKit: 'レールキット',
    singleRail: { front: '前のみ固定', rear: '後のみ固定' },
    reversed: '逆向き',
  },
  part: {
    device: '機器本体',
    frontProtrusion: '突起（Pf）',
    rearProtrusion: '突起（Pr）',
    railKit: 'レールキット',
    power: '電源ケーブル',
    fiber: '光ケーブル',
    dac: 'DACケーブル',
    aoc: 'AOCケーブル',
    lan: 'LANケーブル',
  },
  limit: {
    none: '突起なし',
    part: '{{part}} {{length}} mm',
    railKit: 'レールキット {{length}} mm',
  },
  reason: {
    fits: 'マージン {{margin}} mm で搭載可能',
    fitsWithoutMargin: 'マージンなしで搭載可能',
    checkMounting: 'クリアランスは十分です。固定方法を確認してください',
    overrun: {
      front: '{{part}}が前面側に {{length}} mm はみ出します',
      rear: '{{part}}が背面側に {{length}} mm はみ出します',
    },
    belowMargin: {
      front: '前面がマージンに {{length}} mm 足りません',
      rear: '背面がマージンに {{length}} mm 足りません',
    },
    belowKitRange: 'アングル間隔がキット下限より {{length}} mm 狭いです',
    aboveKitRange: 'アングル間隔がキット上限より {{length}} mm 広いです',
  },
  note: {
    deviceTooShort: {
      front: '機器が前アングルに届きません',
      rear: '機器が後アングルに届きません',
    },
    belowKitRange: 'レールキットが {{length}} mm 長すぎます',
    aboveKitRange: 'レールキットが {{length}} mm 届きません',
  },
  unchecked: {
    powerCable: '電源ケーブルは未確認',
    railKit: 'レールキットは未確認',
    kitDepth: 'キット奥行は未確認',
    withPowerCable: {
      railKit: '電源ケーブルとレールキットは未確認',
      kitDepth: '電源ケーブルとキット奥行は未確認',
    },
  },
};
