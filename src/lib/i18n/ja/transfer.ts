import type { Translations } from '../en';

export const transfer: Translations['transfer'] = {
  file: {
    empty: 'ファイルが空です。別のファイルを選んでください。',
    tooLarge: 'ファイルが上限の {{limit}} MB を超えています。より小さいファイルを選んでください。',
    notUtf8:
      'UTF-8 のテキストではありません。表計算ソフトで「CSV UTF-8」として保存し直してください。',
    noHeader:
      '機器リストのファイルではありません。メーカー、型番、機器奥行、前面突起、背面突起の列がある CSV を選んでください。ライブラリを書き出すとひな形になります。',
    noDataRows: '見出し行だけで機器がありません。見出しの下に 1 台 1 行で入力してください。',
    missingColumns_one:
      '{{columns}} の列がありません。列を追加するか、見出しの表記を確認してください。',
    missingColumns_other:
      '{{columns}} の列がありません。列を追加するか、見出しの表記を確認してください。',
    duplicateColumns: '同じ項目の列が重複しています（{{columns}}）。1 列だけ残してください。',
    unsupportedUnit:
      '「{{text}}」は mm 単位ではありません。値を mm に換算し、単位の表記も直してください。',
    misspelledColumn:
      '列「{{header}}」は {{expectedHeader}} の誤記のようです。見出しを直すか、別の項目であれば列を削除してください。',
    truncatedCsv:
      'ファイルが {{lineNumber}} 行目の途中で終わっています。保存またはコピーをやり直すか、その行を最後まで入力してください。',
    unbalancedQuote:
      '{{lineNumber}} 行目の引用符が閉じていません。ファイルが途中で切れている可能性があります。保存またはコピーをやり直すか、その行を修正してください。',
    secondHeader:
      '{{lineNumber}} 行目から列の異なる別の表が始まっています。表ごとにファイルを分けてください。',
    notBackup:
      'RackGauge のバックアップではありません。設定画面でバックアップした .json ファイルを選んでください。',
    truncatedBackup:
      'バックアップが途中で切れています。コピーし直すか、別のバックアップを選んでください。',
    corruptBackup:
      'バックアップが破損しているか、編集されています。元のファイルか別のバックアップを選んでください。',
    newerVersion:
      '新しいバージョンの RackGauge で作成されたバックアップです。アプリを更新してください。',
    backupTooLarge:
      'バックアップが復元できる上限の {{limit}} MB を超えます。古いチェックを CSV に書き出して削除してから、やり直してください。',
    invalidDevice:
      'バックアップの {{recordNumber}} 件目の機器が正しくありません。作成元の端末でライブラリを確認し、バックアップし直してください。',
    invalidCheck:
      'バックアップの {{recordNumber}} 件目のチェックが正しくありません。作成元の端末で保存済みのチェックを確認し、バックアップし直してください。',
  },
  row: {
    invalidField: '{{message}}（入力値「{{value}}」）',
    unknownMounting:
      '{{label}}は「前後固定」「レールキット」「前のみ固定」「後のみ固定」のいずれかにしてください（入力値「{{value}}」）',
    unknownBoolean: '「{{label}}」は「はい」か「いいえ」にしてください（入力値「{{value}}」）',
    unusedKitValue:
      '{{label}}に「{{value}}」がありますが、固定方法がレールキットではありません。空欄にするか、固定方法を「レールキット」にしてください',
    railContradictsReversed:
      '{{label}}「{{value}}」が搭載の向きと合いません。「背面側から搭載」（reversed）の列を、後のみ固定なら「はい」、前のみ固定なら「いいえ」にしてください',
    invalidCable:
      '{{label}}は「電源 50+45 | DAC 40+30 背面」のように入力してください。種類は電源、光、DAC、AOC、LAN です（入力値「{{value}}」）',
    ambiguousCableSide:
      '背面側から搭載する機器では「{{value}}」の向きを判別できません。ケーブルが出る側を「機器正面」か「機器後部」で指定してください',
    tooManyCables: 'ケーブルは 1 台につき {{limit}} 本までです（{{cableCount}} 本あります）',
    tooManyCells:
      'セルが見出しより多くあります（見出し {{headerCount}} 列、この行 {{cellCount}} 列）。余分な区切り文字を消すか、"1,070" のように値を引用符で囲んでください',
    tooFewCells:
      'セルが足りません（見出し {{headerCount}} 列、この行 {{cellCount}} 列）。空欄の列にも区切り文字を入れてください',
    duplicateRow: '{{otherLineNumber}} 行目と同じ内容です',
    repeatedName:
      '{{otherLineNumber}} 行目とメーカー・型番が同じです。どちらかの行だけを残すか、型番を変えてください',
    ambiguousName:
      '同じメーカー・型番の機器がライブラリに {{deviceCount}} 台あります。型番を変えるか、ライブラリを書き出して id 付きの行を編集してください',
  },
  rounding: '{{label}}「{{value}}」を {{length}} mm に丸めました',
  survey: {
    lengthHeader: '{{label}}（mm）',
    date: '日時',
    verdict: '判定',
    reason: '理由',
    sideVerdict: { front: '前面の判定', rear: '背面の判定' },
    spacingNote: 'アングル間隔の注記',
    unchecked: '未確認の項目',
    yes: 'はい',
    no: 'いいえ',
  },
};
