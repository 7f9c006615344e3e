export const exportImage = {
  title: 'Export image',
  name: 'Name on the image',
  defaultName: 'Fit check',
  preview: 'Preview of the image “{{name}}”',
  formatHint: 'PNG, {{width}} px wide. Ready for a proposal or a ticket.',
  share: 'Share',
  saveToPhotos: 'Save to Photos',
  savedToPhotos: 'Saved to Photos',
  photoAccessDenied: 'Photo access denied – use Share instead',
  failed: 'Could not export the image – try again',
  fontsFailed: 'Could not load the fonts for the image',
};
