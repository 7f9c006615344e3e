import type { ExportFile, PickFileOptions, PickFileResult } from '../../src/lib/services/services';

export function downloadFile({ fileName, mimeType, content, encoding }: ExportFile): void {
  const data =
    encoding === 'base64'
      ? Uint8Array.from(atob(content), character => character.charCodeAt(0))
      : content;
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([data], { type: mimeType }));
  link.download = fileName;
  link.click();
}

function selectFile(accept: string): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = accept;
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export async function pickTextFile({
  fileType,
  maxBytes,
}: PickFileOptions): Promise<PickFileResult> {
  const file = await selectFile(fileType === 'csv' ? '.csv,.tsv,.txt' : '.json');
  if (file === undefined) return { status: 'canceled' };
  if (file.size > maxBytes) return { status: 'tooLarge' };
  // Like react-native-fs, this keeps a BOM and replaces invalid bytes.
  const text = new TextDecoder('utf-8', { ignoreBOM: true }).decode(await file.arrayBuffer());
  return { status: 'picked', fileName: file.name, text };
}

export async function readFontBase64(fileName: string): Promise<string> {
  const response = await fetch(new URL(`../../assets/fonts/${fileName}`, import.meta.url));
  const reader = new FileReader();
  reader.readAsDataURL(await response.blob());
  await new Promise(resolve => reader.addEventListener('loadend', resolve));
  return String(reader.result).replace(/^data:.*?,/, '');
}
