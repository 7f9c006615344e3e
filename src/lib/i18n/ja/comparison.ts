import type { Translations } from '../en';

export const comparison: Translations['comparison'] = {
  title: 'まとめてチェック',
  okCount_one: '{{count}} 台中 {{okCount}} 台が OK',
  okCount_other: '{{count}} 台中 {{okCount}} 台が OK',
  chartTitle: {
    front: '機器ごとに OK となる前アングル位置',
    rear: '機器ごとに OK となる後アングル位置',
  },
  chartRail: '表示するアングル',
  noRange: 'このアングルだけでは不可',
  rowRange: '{{name}}：{{min}} mm から {{max}} mm で OK',
  legend: { common: '全機器 OK', current: '現在 {{position}} mm' },
  nameSeparator: ' と ',
  advice: {
    commonRange: {
      front:
        '前アングルが {{min}} mm（{{minName}}）〜 {{max}} mm（{{maxName}}）なら全機器 OK です。',
      rear: '後アングルが {{min}} mm（{{minName}}）〜 {{max}} mm（{{maxName}}）なら全機器 OK です。',
    },
    commonPosition: {
      front: '前アングルが {{position}} mm ちょうど（{{names}} による制約）なら全機器 OK です。',
      rear: '後アングルが {{position}} mm ちょうど（{{names}} による制約）なら全機器 OK です。',
    },
    moveBothRails:
      '前アングルを {{front}} mm、後アングルを {{rear}} mm に移動してください。移動後に片側だけ動かす場合：',
    checkMounting:
      '{{name}} はアングル間隔より短い機器です。レールキットか耳のみの固定か、固定方法を指定してください。',
    spacingConflict:
      'アングル間隔が両立しません。{{minName}} は {{min}} mm 以上、{{maxName}} は {{max}} mm 以下が必要です。',
    needsDepth_one:
      '{{names}} はどのアングル位置でも収まりません。有効奥行が {{depth}} mm あれば全機器を搭載できます。',
    needsDepth_other:
      '{{names}} に共通するアングル位置がありません。有効奥行が {{depth}} mm あれば全機器を搭載できます。',
  },
  moveTo: '{{position}} に移動',
  margin: 'マージン {{margin}} mm',
  openInChecker: 'この機器をチェック画面で開きます',
  noRack: {
    title: '先にラックの寸法を入力してください',
    body: 'チェック画面の有効奥行とアングル位置で、選択した機器を判定します。',
    action: 'チェック画面へ',
  },
  noDevices: {
    title: '機器が選択されていません',
    body: '選択した機器はライブラリから削除されています。',
  },
};
