import type { Translations } from '../en';

export const exportImage: Translations['exportImage'] = {
  title: '画像を出力',
  name: '画像に入れる名前',
  defaultName: '搭載チェック',
  preview: '画像「{{name}}」のプレビュー',
  formatHint: '幅 {{width}} px の PNG です。提案書やチケットにそのまま貼れます。',
  share: '共有',
  saveToPhotos: '写真に保存',
  savedToPhotos: '写真に保存しました',
  photoAccessDenied: '写真へのアクセスが許可されていません。代わりに「共有」をお使いください',
  failed: '画像を出力できませんでした。もう一度お試しください',
  fontsFailed: '画像用のフォントを読み込めませんでした',
};
