import type { Translations } from '../en';

export const saved: Translations['saved'] = {
  search: '名前・機器で検索',
  namePlaceholder: 'ラック名や設置場所',
  empty: {
    title: '保存済みのチェックはありません',
    body: 'チェックを保存すると、寸法と判定を現地調査や提案に使えます。',
    action: 'チェックを始める',
  },
  noMatchesBody: 'チェック名や機器名の一部で検索してください。',
  rename: '名前を変更',
  rowActions: '{{name}} の操作',
  deleteBody: 'この操作は元に戻せません。',
  exportDescription_one: '表示中の {{count}} 件を調査一覧にします',
  exportDescription_other: '表示中の {{count}} 件を調査一覧にします',
};
