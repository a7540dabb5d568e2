import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files } from '../core/device/Files';
import { orFailWith } from './failures';

export const files: Files = {
  async pick() {
    const { assets } = await orFailWith("The file couldn't be opened.", () =>
      // Some apps type JSON as octet-stream. A copy would read the whole file, however large.
      getDocumentAsync({ type: '*/*', copyToCacheDirectory: false }),
    );
    const asset = assets?.[0];
    if (!asset) return null;
    // An Android document provider may give no size, and then nothing would bound the read.
    if (typeof asset.size !== 'number') {
      throw new Error("The file's size is unknown. Save it to this phone, then import that copy.");
    }
    return {
      size: asset.size,
      text: () =>
        orFailWith("The file couldn't be read as text.", () => new File(asset.uri).text()),
    };
  },

  async share({ text, ...file }) {
    const draft = files.draft(file);
    await draft.append(text);
    await draft.share();
  },

  draft({ name, mimeType }) {
    // Given the name as a segment, File leaves [ and ] unescaped, which java.net.URI refuses.
    const file = new File(`${Paths.cache.uri}/${encodeURIComponent(name)}`);
    // The first part replaces any earlier file of the same name.
    let append = false;
    return {
      append: (text) =>
        orFailWith("The file couldn't be written. The phone's storage may be full.", () => {
          file.write(text, { append });
          append = true;
        }),
      share: () =>
        orFailWith("The share sheet didn't open.", () => shareAsync(file.uri, { mimeType })),
      discard() {
        if (file.exists) file.delete();
      },
    };
  },
};
