import { phone } from './doubles/expoModules';

import { File, Paths } from 'expo-file-system';

import { safeFileName } from '../../core/fileName';
import { files } from '../../services/files';

// expo-file-system ships an in-memory double of its native module, which takes any URI.
const nativeFile = Object.getPrototypeOf(File.prototype);
const { write } = nativeFile;
const REFUSED_BY_JAVA = /[\s"<>[\\\]^`{|}]|%(?![\da-f]{2})/i;
const DOWNLOAD =
  'content://com.android.providers.downloads.documents/document/raw%3A%2FDownload%2FCar%20%5B2%5D.json';
const CAR = { name: 'Car.rrui.json', mimeType: 'application/json', text: '{"name":"Тачка 🚗"}' };

beforeEach(() => {
  nativeFile.write = function (...args) {
    if (REFUSED_BY_JAVA.test(this.uri)) throw new Error('Illegal character in path');
    write.apply(this, args);
  };
});

describe('picking', () => {
  let text;
  beforeEach(() => void (text = jest.spyOn(nativeFile, 'text')));
  afterEach(() => text.mockRestore());

  test('offers every type, and gives null when cancelled', async () => {
    expect(await files.pick()).toBeNull();
    expect(phone.pickerOptions.type).toEqual(['*/*']);
  });

  test.each([0, 50e6, 2 ** 31])('gives a size of %d without a read or a copy', async (size) => {
    phone.choice = { uri: DOWNLOAD, size };
    expect((await files.pick()).size).toBe(size);
    expect(phone.pickerOptions.copyToCacheDirectory).toBe(false);
    expect(text).not.toHaveBeenCalled();
  });

  test('reads the very URI that it was granted', async () => {
    phone.choice = { uri: DOWNLOAD, size: 2 };
    text.mockResolvedValue('{}');
    expect(await (await files.pick()).text()).toBe('{}');
    expect(text.mock.contexts[0].uri).toBe(DOWNLOAD);
  });

  test('refuses a file of unknown size', async () => {
    phone.choice = { uri: DOWNLOAD, size: null };
    await expect(files.pick()).rejects.toThrow("The file's size is unknown.");
  });

  test('tells of failures in plain words', async () => {
    phone.choice = { uri: `${Paths.cache.uri}gone.json`, size: 2 };
    await expect((await files.pick()).text()).rejects.toThrow("The file couldn't be read as text.");
    phone.hasActivity = false;
    await expect(files.pick()).rejects.toThrow("The file couldn't be opened.");
  });
});

describe('sharing', () => {
  test.each(['Car (2)', 'Arm [v2] {a^b} `x`', 'Тачка 🚗', "Kit's R&D; 1+1=2 @ $5", '../a/b'])(
    'keeps the name and the text of %s',
    async (title) => {
      const name = safeFileName(title, '.rrui.json');
      await files.share({ ...CAR, name });
      const [{ uri, mimeType }] = phone.shared;
      expect(decodeURIComponent(uri)).toBe(Paths.cache.uri + name);
      expect(mimeType).toBe(CAR.mimeType);
      expect(await new File(uri).text()).toBe(CAR.text);
    },
  );

  test('replaces an earlier export of the same name', async () => {
    await files.share(CAR);
    await files.share({ ...CAR, text: '{}' });
    expect(await new File(phone.shared[1].uri).text()).toBe('{}');
  });

  test("shares nothing when the file can't be written", async () => {
    nativeFile.write = () => {
      throw new Error('java.io.IOException: write failed: ENOSPC');
    };
    await expect(files.share(CAR)).rejects.toThrow("The phone's storage may be full.");
    expect(phone.shared).toEqual([]);
  });

  test("says so when the sheet doesn't open", async () => {
    phone.hasActivity = false;
    await expect(files.share(CAR)).rejects.toThrow("The share sheet didn't open.");
  });
});
