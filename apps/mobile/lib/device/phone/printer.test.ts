import { printAsync, printToFileAsync } from 'expo-print';

import { phoneFiles } from './files';
import { phonePrinter } from './printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///font.ttf' }) }) },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ bytes: async () => `bytes of ${uri}` })),
}));
jest.mock('./files', () => ({
  phoneFiles: { takeFile: async (uri) => `bytes of ${uri}`, shareFile: jest.fn() },
}));

function createCodedError(code) {
  return Object.assign(new Error(code), { code });
}

test('reads a font from its local copy', async () => {
  expect(await phonePrinter.readFont(1)).toBe('bytes of file:///font.ttf');
});

test('shares the rendered PDF under the given name', async () => {
  printToFileAsync.mockResolvedValue({ uri: 'file:///print.pdf' });

  await phonePrinter.sharePdf('<p>Text</p>', 'Letter.pdf');

  expect(phoneFiles.shareFile).toHaveBeenCalledWith(
    { mediaType: 'application/pdf', bytes: 'bytes of file:///print.pdf' },
    'Letter.pdf',
  );
});

test('prints on A4', async () => {
  await phonePrinter.print('<p>Text</p>');

  expect(printAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: '<p>Text</p>', width: 595, height: 842 }),
  );
});

test('resolves when the user cancels printing', async () => {
  printAsync.mockRejectedValueOnce(createCodedError('ERR_PRINT_INCOMPLETE'));

  await expect(phonePrinter.print('')).resolves.toBeUndefined();
});

test('rejects when the print job fails', async () => {
  printAsync.mockRejectedValueOnce(createCodedError('ERR_PRINTING_JOB_FAILED'));

  await expect(phonePrinter.print('')).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});
