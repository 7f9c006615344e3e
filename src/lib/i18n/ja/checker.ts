import type { Translations } from '../en';

export const checker: Translations['checker'] = {
  emptyHint: 'ラックと機器の寸法を入力してください',
  invalidHint: '入力した値を確認してください',
  placeholderLabel: 'ラックと機器の輪郭',
  blockingField: {
    enter: '{{label}}を入力すると判定します',
    fix: '{{label}}を修正すると判定します',
  },
  showDiagram: '図までスクロールします',
  readoutLabel: '{{title}}：{{value}} mm、{{verdict}}。{{limit}}',
  twoLineMarginLabel: '安全\nマージン',
  railSlider: '{{rail}}の位置',
  increaseRail: '{{rail}}を 1 mm 奥へ',
  decreaseRail: '{{rail}}を 1 mm 手前へ',
  advice: {
    okRange: '{{rail}}が {{min}} mm 〜 {{max}} mm の範囲なら OK です。',
    okPosition: '{{rail}}が {{position}} mm ちょうどのときだけ OK です。',
    checkMounting: 'レールキットや耳のみの固定なら、固定方法を変更してください。',
    move: {
      front: '前アングルを {{front}} mm にすると OK になります。',
      rear: '後アングルを {{rear}} mm にすると OK になります。',
      both: 'アングルを前 {{front}} mm、後 {{rear}} mm にすると OK です。',
    },
    needsDepth: 'アングルを動かしても OK になりません。有効奥行が {{depth}} mm 以上必要です。',
    unavailable: '判定が出ると、アングル位置の目安を表示します。',
  },
  moveRail: '移動する',
  moveRails: '移動する',
  pickFromLibrary: 'ライブラリから選択',
  fromLibrary: 'ライブラリ：{{name}}',
  addToLibrary: 'ライブラリに追加',
  newCheck: {
    title: '新しいチェック',
    sameDevice: { label: '同じ機器で次のラック', description: '機器とケーブルを引き継ぎます' },
    sameRack: {
      label: '同じラックで次の機器',
      description: '有効奥行とアングル位置を引き継ぎます',
    },
    empty: { label: '最初から入力', description: 'すべての入力を消去します' },
  },
  saveTitle: 'チェックを保存',
  saveAsNew: '新規保存',
  update: '上書き保存',
  nextRack: '次のラックへ',
  draftFailed: '入力中の値を自動保存できませんでした',
  toast: {
    newCheck: '新しいチェックを開始しました',
    loaded: '{{name}} を読み込みました',
    railsMoved: 'F {{front}}、R {{rear}} に移動しました',
    saved: '保存しました',
  },
};
