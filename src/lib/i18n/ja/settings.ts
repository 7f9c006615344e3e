import type { Translations } from '../en';

export const settings: Translations['settings'] = {
  language: '言語',
  defaultMargin: '安全マージンの初期値',
  defaultMarginScope: '新規チェック用',
  appearance: '外観',
  appearanceOption: { system: '自動', light: 'ライト', dark: 'ダーク' },
  data: 'データ',
  dataStatement:
    'データは端末のバックアップに含まれず、機種変更でも引き継がれません。ファイルに書き出して移行してください。',
  backup: 'ファイルにバックアップ',
  recordCounts: '{{devices}}、{{checks}}',
  listsUnavailable: 'データを読み込めていません。ライブラリまたは保存済みで再試行してください。',
  unreadableRecords_one: '読み込めないデータ {{count}} 件はバックアップに含まれません。',
  unreadableRecords_other: '読み込めないデータ {{count}} 件はバックアップに含まれません。',
  restore: {
    open: 'ファイルから復元',
    description: 'この端末のデータに追加します',
    title: 'このバックアップを復元しますか？',
    body: '{{date}} 作成。この端末のデータは削除しません。同じ項目は更新日時が新しいほうを残します。',
    devices: '機器',
    checks: '保存済みのチェック',
    mergeCounts: '追加 {{addedCount}} · 更新 {{updatedCount}} · 変更なし {{keptCount}}',
    confirm: '復元',
    done: 'バックアップを復元しました',
    settingsFailed: '機器とチェックは復元しましたが、設定を保存できませんでした',
  },
  offlineStatement:
    'オフライン専用です。データはこの端末にのみ保存され、サーバーには送信されません。',
};
