import type { Translations } from '../en';

export const library: Translations['library'] = {
  search: 'メーカー・型番で検索',
  pickerTitle: '機器を選択',
  currentRack: '現在のラック（マージン {{margin}} mm）',
  okOnly: 'OK のみ',
  noCables: 'ケーブルなし',
  empty: {
    title: '機器がありません。＋ で追加',
    body: '一度登録すれば、どのラックでもワンタップで判定できます。',
  },
  noMatchesBody: 'メーカー名や型番の一部で検索してください。',
  noOkMatchesBody: '「OK のみ」を解除すると、このラックに収まらない機器も表示します。',
  deleteBody: 'この機器を使った保存済みのチェックは変わりません。',
  importDescription: 'CSV ファイルから機器を追加・更新します',
  templateDescription: '見出し行のみのテンプレートです',
  selectedCount: '{{selectedCount}} 台を選択',
  selectAll: 'すべて選択',
  endSelection: '選択を終了',
  selectionLimit: 'まとめてチェックできるのは {{limit}} 台までです',
};
