import * as DocumentPicker from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

import { pickers, sharing } from './files';
import { printing } from './printing';

jest.mock('expo-document-picker');
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() }, SaveFormat: {} }));
jest.mock('expo-image-picker');
jest.mock('expo-print');
jest.mock('expo-sharing');

const BYTES = new Uint8Array([1, 2, 3]);
const PAGE = { html: '<p>غلّة</p>', widthPoints: 164, heightPoints: 400 };

async function createCachedFile(name: string): Promise<{ uri: string; name: string }> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  await file.write(BYTES);
  return { uri: file.uri, name };
}

async function readSharedFile(): Promise<object> {
  const [uri, options] = jest.mocked(Sharing.shareAsync).mock.lastCall!;
  const file = new File(uri);
  return { name: file.name, bytes: await file.bytes(), ...options };
}

describe('sharing', () => {
  test('a second file of the same name replaces the first', async () => {
    const file = { name: 'sales.csv', mimeType: 'text/csv', bytes: BYTES };
    await sharing.shareFile({ ...file, bytes: new Uint8Array(10) });
    await sharing.shareFile(file);
    expect(await readSharedFile()).toEqual(file);
  });

  test('a PDF is shared under its file name', async () => {
    jest.mocked(Print.printToFileAsync).mockResolvedValue({ ...(await createCachedFile('a.pdf')), numberOfPages: 1 });
    await printing.sharePdf(PAGE, 'TEST-000001.pdf');
    expect(await readSharedFile()).toEqual({ name: 'TEST-000001.pdf', mimeType: 'application/pdf', bytes: BYTES });
  });
});

describe('printing', () => {
  test('the dialog receives the page size', async () => {
    await printing.printPage(PAGE);
    expect(Print.printAsync).toHaveBeenLastCalledWith({ html: PAGE.html, width: 164, height: 400 });
  });

  test('a dismissed dialog is not an error', async () => {
    jest.mocked(Print.printAsync).mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
    await expect(printing.printPage(PAGE)).resolves.toBeUndefined();
  });

  test('a failed job is an error', async () => {
    jest.mocked(Print.printAsync).mockRejectedValueOnce({ code: 'ERR_PRINTING_JOB_FAILED' });
    await expect(printing.printPage(PAGE)).rejects.toEqual({ code: 'ERR_PRINTING_JOB_FAILED' });
  });
});

describe('the document picker', () => {
  beforeEach(async () => {
    const asset = { ...(await createCachedFile('items.csv')), lastModified: 0 };
    jest.mocked(DocumentPicker.getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  });

  test('returns a file at the size limit', async () => {
    expect(await pickers.pickDocument(3)).toMatchObject({ name: 'items.csv', bytes: BYTES });
  });

  test('refuses a larger file', async () => {
    await expect(pickers.pickDocument(2)).rejects.toThrow('maxBytes=2');
  });

  test('returns null when cancelled', async () => {
    jest.mocked(DocumentPicker.getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await pickers.pickDocument(3)).toBeNull();
  });
});

describe('the photo picker', () => {
  test('limits the height of a portrait photo', async () => {
    const image = { saveAsync: () => createCachedFile('resized.jpg') };
    const resize = jest.fn(() => ({ renderAsync: () => Promise.resolve(image) }));
    jest.spyOn(ImageManipulator, 'manipulate').mockReturnValue({ resize } as never);
    const assets = [{ uri: 'file:///photo.heic', width: 3000, height: 4000 }];
    jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
    expect(await pickers.pickPhoto('library', 640)).toMatchObject({ bytes: BYTES });
    expect(resize).toHaveBeenCalledWith({ height: 640 });
  });

  test('reports a denied camera permission', async () => {
    jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({ granted: false } as never);
    await expect(pickers.pickPhoto('camera', 640)).rejects.toThrow('permission is denied');
  });
});
