import { getDocumentAsync } from 'expo-document-picker';

import type { Files } from '../src/core/device/Files';

/** Picks with the browser's file chooser, and shares by downloading. */
export const browserFiles: Files = {
  async pick() {
    const { assets } = await getDocumentAsync({ base64: false });
    return assets?.[0]?.file ?? null;
  },

  share({ name, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
    return Promise.resolve();
  },
};
