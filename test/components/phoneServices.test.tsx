// The phone's adapters, with mocks for the native half of each library.
import { keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import { render, screen } from '@testing-library/react-native';
import { request as requestPermission } from 'react-native-permissions';
import { PhoneHtmlView } from '../../src/services/manual/phone/PhoneHtmlView';
import { createPhoneUserFiles } from '../../src/services/platform/phone/createPhoneUserFiles';
import { createPhoneAudioFiles } from '../../src/services/playback/phone/createPhoneAudioFiles';
import { phoneMicrophone } from '../../src/services/playback/phone/phoneMicrophone';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
  keepLocalCopy: jest.fn(async () => [{ status: 'success', localUri: 'file:///app/Documents/uuid/copy' }]),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('../../src/services/platform/fontFaces', () => ({ FONT_FACES: '' }));

const STAGED_URI = 'file:///app/Caches/staged/file';
const request = jest.fn(async (method) => (method === 'phoneFiles.readText' ? '{}' : STAGED_URI));
const audioFiles = createPhoneAudioFiles(request);
const userFiles = createPhoneUserFiles(request);
const mockPickedFile = (size) => pick.mockResolvedValueOnce([{ uri: 'content://42', name: 'Take', size }]);

afterEach(() => jest.clearAllMocks());

test("a picked audio file is copied, and gets a URI relative to the app's documents", async () => {
  mockPickedFile(1000);
  expect(await audioFiles.pick()).toEqual({ uri: 'documents:uuid/copy', name: 'Take' });
  expect(keepLocalCopy).toHaveBeenCalledWith(expect.objectContaining({ destination: 'documentDirectory' }));
});

test('cancelling the picker is not an error', async () => {
  pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });
  expect(await audioFiles.pick()).toBeNull();
});

test('a failed copy rejects with its cause', async () => {
  mockPickedFile(1000);
  keepLocalCopy.mockResolvedValueOnce([{ status: 'error', copyError: 'No space left' }]);
  await expect(audioFiles.pick()).rejects.toThrow('No space left');
});

test("a preset file's temporary copy is removed after it is read", async () => {
  mockPickedFile(2);
  expect(await userFiles.openText(100)).toEqual({ name: 'Take', text: '{}' });
  expect(request).toHaveBeenLastCalledWith('phoneFiles.remove', { uri: 'file:///app/Documents/uuid/copy' });
});

test.each([
  [0, ''],
  [101, null],
])('a preset file of %i bytes is not copied when the limit is 100', async (size, text) => {
  mockPickedFile(size);
  expect(await userFiles.openText(100)).toEqual({ name: 'Take', text });
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

test('a cancelled save returns false and removes the staged file', async () => {
  saveDocuments.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });
  expect(await audioFiles.saveExport('Take.wav', 'file:///export')).toBe(false);
  expect(request).toHaveBeenLastCalledWith('phoneFiles.remove', { uri: STAGED_URI });
});

test('a save that the system reports as failed rejects', async () => {
  saveDocuments.mockResolvedValueOnce([{ error: 'Read-only volume' }]);
  await expect(userFiles.saveText('Presets.json', '{}')).rejects.toThrow('Read-only volume');
});

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'denied'],
])('the permission status %s counts as %s', async (status, expected) => {
  requestPermission.mockResolvedValueOnce(status);
  expect(await phoneMicrophone.request()).toBe(expected);
});

test("the manual's web view loads nothing but its own page", () => {
  render(<PhoneHtmlView html="<head></head>" title="Amp" anchorId={null} />);
  const { onShouldStartLoadWithRequest, source } = screen.getByLabelText('Amp').props;
  const urls = ['about:blank', 'https://example.com/', 'file:///other.html'];
  expect(urls.filter((url) => onShouldStartLoadWithRequest({ url }))).toEqual(['about:blank']);
  expect(source.html).toContain("default-src 'none'");
});
