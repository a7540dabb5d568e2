const MAX_CHARACTERS = 50;

/** A user's title as a file name that every file system takes, keeping its letters and emoji. */
export function safeFileName(title: string, extension: string): string {
  const cleaned = title.replace(/[\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069/\\:*?"<>|%#\s]+/gu, ' ');
  const stem = [...cleaned]
    .slice(0, MAX_CHARACTERS)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '')
    // Windows keeps these names for devices, whatever follows the dot.
    .replace(/^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i, '$1_');
  return `${stem || 'Untitled'}${extension}`;
}
