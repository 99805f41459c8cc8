import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { fileNameOf } from './file-rules';

const TYPES = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  png: { mimeType: 'image/png', UTI: 'public.png' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};

/** The file stays in the cache, since the receiving app may read it long after the sheet has closed. */
export async function shareFile(
  title: string,
  extension: keyof typeof TYPES,
  content: { temporaryUri: string } | { text: string },
): Promise<void> {
  const folder = new Directory(Paths.cache, 'outgoing');
  folder.create({ idempotent: true });
  const file = new File(folder, fileNameOf(title, extension));
  if ('text' in content) file.write(content.text);
  else await new File(content.temporaryUri).move(file, { overwrite: true });
  await shareAsync(file.uri, { ...TYPES[extension], dialogTitle: title });
}
