import { getDocumentAsync } from 'expo-document-picker';

import type { Files } from '../src/core/device/Files';

function download(name: string, contents: Blob): Promise<void> {
  const href = URL.createObjectURL(contents);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
  return Promise.resolve();
}

/** Picks with the browser's file chooser, and shares by downloading. */
export const browserFiles: Files = {
  async pick() {
    const { assets } = await getDocumentAsync({ base64: false });
    return assets?.[0]?.file ?? null;
  },

  share: ({ name, mimeType, text }) => download(name, new Blob([text], { type: mimeType })),

  draft({ name, mimeType }) {
    let parts: Blob[] = [];
    return {
      append: (text) => Promise.resolve(void parts.push(new Blob([text]))),
      share: () => download(name, new Blob(parts, { type: mimeType })),
      discard: () => void (parts = []),
    };
  },
};
