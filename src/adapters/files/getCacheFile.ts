import { File, Paths } from 'expo-file-system';

/** Path separators, and characters that URIs or a recipient's file system treat specially. */
const RESERVED_CHARACTERS = /[/\\:*?"<>|#%\p{Cc}]/gu;

/** `fileName` can contain a title that a user typed, so it must not act as a path. */
export function getCacheFile(fileName: string): File {
  return new File(Paths.cache, fileName.replace(RESERVED_CHARACTERS, '_'));
}
