import type { Translations } from '../en';

export const editor: Translations['editor'] = {
  addTitle: '機器を追加',
  editTitle: '機器を編集',
  dimensions: '寸法',
  defaultCables: '標準のケーブル',
  duplicate: '複製',
  deleteDevice: '機器を削除',
  useInChecker: 'チェックで使う',
  saveAndCheck: '保存してチェック',
  blockingField: { enter: '{{label}}を入力してください', fix: '{{label}}を修正してください' },
  duplicateName: '同じメーカー・型番の機器が登録済みです。このまま保存もできます。',
  duplicateToast: 'コピーを編集しています',
  savedToast: '{{name}} を保存しました',
  discard: {
    title: '変更を破棄しますか？',
    body: 'この機器への変更は保存されていません。',
    confirm: '破棄',
    cancel: '編集を続ける',
  },
};
