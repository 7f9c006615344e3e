import type { Translations } from '../en';

export const importDevices: Translations['importDevices'] = {
  open: 'CSV から取り込む',
  title: '機器の取り込み',
  introduction:
    '1 行に 1 台、mm 単位で入力し、「CSV UTF-8」形式で保存してください。取り込む前に内容を確認できます。',
  requiredColumns: '必須の列',
  example: '入力例',
  optionalColumns: '任意の列',
  optionalColumnsBody:
    'テンプレートには固定方法、レールキット、ケーブル、メモの列もあります。固定方法は「前後固定」「レールキット」「前のみ固定」、ケーブルは「電源 50+45 | DAC 40+30 背面」のように入力します。',
  template: 'テンプレート',
  chooseFile: 'ファイルを選択',
  reviewTitle: '取り込み内容の確認',
  nothingWritten: 'まだ取り込んでいません',
  unchanged_one: '{{count}} 行はライブラリと同じ内容です',
  unchanged_other: '{{count}} 行はライブラリと同じ内容です',
  ignoredColumns: '次の列は取り込みません：{{columns}}',
  category: { new: '追加', updated: '更新', rejected: 'エラー', rounded: '丸め' },
  explanation: {
    new: '次の機器を追加します。',
    updated: '登録済みの機器を次の内容で更新します。',
    rejected: '次の行は取り込みません。修正してから、もう一度取り込んでください。',
    rounded: '次の値は安全側に 0.1 mm 単位で丸めます。',
  },
  noRows: '該当する行はありません。',
  line: '{{lineNumber}} 行目',
  dimensions: 'L {{depth}} · Pf {{front}} · Pr {{rear}} mm',
  confirm_one: '{{count}} 台を取り込む',
  confirm_other: '{{count}} 台を取り込む',
  done_one: '{{count}} 台を取り込みました',
  done_other: '{{count}} 台を取り込みました',
};
