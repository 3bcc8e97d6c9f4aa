import * as fileSystem from '@dr.pogodin/react-native-fs';
import {pick, saveDocuments} from '@react-native-documents/picker';
import {PixelRatio, Platform} from 'react-native';
import {generatePDF} from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import {captureRef} from 'react-native-view-shot';

import {createExportServices} from './createExportServices';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  mkdir: jest.fn(),
  readFile: jest.fn(async () => 'content'),
  writeFile: jest.fn(),
  unlink: jest.fn(async () => {}),
}));
jest.mock('@notifee/react-native', () => ({
  onForegroundEvent: jest.fn(),
  onBackgroundEvent: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('react-native-html-to-pdf', () => ({generatePDF: jest.fn()}));
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('react-native-view-shot', () => ({captureRef: jest.fn()}));

const CANCELLATION = {code: 'OPERATION_CANCELED'};
const IMAGE = {base64: 'AAAA', mimeType: 'image/png', extension: 'png'};
const TEXT_FILE = {fileName: 'a.json', mimeType: 'application/json', text: '1'};

const {sharing, viewCapture, pdfPrinter, documentPicker} =
  createExportServices();

beforeEach(() => {
  jest.clearAllMocks();
});

it('removes the files of the previous launch', () => {
  createExportServices();

  expect(fileSystem.unlink).toHaveBeenCalledWith('/cache/exports');
});

describe('sharing', () => {
  it.each(['shareText', 'shareFile'])(
    '%s does not fail on cancel',
    async methodName => {
      await sharing[methodName]({title: 'List', message: 'Tea', file: IMAGE});

      expect(Share.open.mock.lastCall[0].failOnCancel).toBe(false);
    },
  );

  it('passes an encoded URI inside the export directory', async () => {
    await sharing.shareFile({title: 'A ../#1%', file: IMAGE});

    expect(Share.open.mock.lastCall[0].url).toBe(
      'file:///cache/exports/A%20..%20%231%25.png',
    );
  });

  it.each([
    ['ios', [['/cache/exports/List.png']]],
    ['android', []],
  ])(
    'on %s removes %j when the sheet closes',
    async (platform, expectedCalls) => {
      jest.replaceProperty(Platform, 'OS', platform);

      await sharing.shareFile({title: 'List', file: IMAGE});

      expect(fileSystem.unlink.mock.calls).toEqual(expectedCalls);
    },
  );
});

describe('viewCapture', () => {
  it.each([
    ['ios', {width: 240, height: 480}],
    ['android', {width: 720, height: 1440}],
  ])('asks %s for 720 pixels as %j', async (platform, expectedSize) => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

    await viewCapture.captureView({offsetWidth: 480, offsetHeight: 960}, 720);

    expect(captureRef.mock.lastCall[1]).toMatchObject(expectedSize);
  });
});

describe('pdfPrinter', () => {
  it("returns the content of the library's file and removes that file", async () => {
    generatePDF.mockResolvedValue({filePath: '/tmp/1.pdf'});

    const file = await pdfPrinter.printHtml('<p>Tea</p>');

    expect(file.base64).toBe('content');
    expect(fileSystem.unlink).toHaveBeenCalledWith('/tmp/1.pdf');
  });
});

describe('documentPicker.pickTextFile', () => {
  it.each([
    ['file:///tmp/my%20backup.json', '/tmp/my backup.json'],
    ['content://files/primary%3Aa.json', 'content://files/primary%3Aa.json'],
  ])('reads %s from %s', async (uri, expectedPath) => {
    pick.mockResolvedValue([{uri, size: 7}]);

    await documentPicker.pickTextFile(7);

    expect(fileSystem.readFile).toHaveBeenCalledWith(expectedPath, 'utf8');
  });

  it.each([
    ['ios', [['/a.json']]],
    ['android', []],
  ])('on %s removes %j', async (platform, expectedCalls) => {
    jest.replaceProperty(Platform, 'OS', platform);
    pick.mockResolvedValue([{uri: 'file:///a.json', size: 7}]);

    await documentPicker.pickTextFile(7);

    expect(fileSystem.unlink.mock.calls).toEqual(expectedCalls);
  });

  it('refuses a large file without reading it', async () => {
    pick.mockResolvedValue([{uri: 'file:///a.json', size: 8}]);

    expect(await documentPicker.pickTextFile(7)).toEqual({status: 'tooLarge'});
    expect(fileSystem.readFile).not.toHaveBeenCalled();
  });

  it('refuses a large file of unreported size', async () => {
    pick.mockResolvedValue([{uri: 'content://a', size: null}]);

    expect(await documentPicker.pickTextFile(6)).toEqual({status: 'tooLarge'});
  });

  it('reports a cancellation', async () => {
    pick.mockRejectedValue(CANCELLATION);

    expect(await documentPicker.pickTextFile(7)).toEqual({status: 'cancelled'});
  });
});

describe('documentPicker.saveTextFile', () => {
  it('removes its temporary file after saving', async () => {
    saveDocuments.mockResolvedValue([{error: null}]);

    expect(await documentPicker.saveTextFile(TEXT_FILE)).toBe('saved');
    expect(fileSystem.unlink).toHaveBeenCalledWith('/cache/exports/a.json');
  });

  it('reports a cancellation', async () => {
    saveDocuments.mockRejectedValue(CANCELLATION);

    expect(await documentPicker.saveTextFile(TEXT_FILE)).toBe('cancelled');
  });

  it('rejects when the library resolves with an error', async () => {
    saveDocuments.mockResolvedValue([{error: 'No space'}]);

    await expect(documentPicker.saveTextFile(TEXT_FILE)).rejects.toThrow(
      'No space',
    );
  });
});
