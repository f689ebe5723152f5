import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export async function shareJsonFile({ fileName, text }) {
  const directory = new Directory(Paths.cache, 'Exports');
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}
