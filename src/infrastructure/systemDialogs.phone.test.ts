import { getDocumentAsync } from 'expo-document-picker';
import { addEventListener, canOpenURL, openURL } from 'expo-linking';
import { authenticateAsync, hasHardwareAsync, isEnrolledAsync } from 'expo-local-authentication';
import { composeAsync, MailComposerStatus } from 'expo-mail-composer';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { biometrics } from './biometrics';
import { documentPicker } from './documentPicker';
import { links } from './links';
import { mailComposer } from './mailComposer';
import { sharing } from './sharing';

jest.mock('expo-document-picker');
jest.mock('expo-linking');
jest.mock('expo-local-authentication');
jest.mock('expo-mail-composer');
jest.mock('expo-sharing');

const URI = 'file:///cache/Rechnung.pdf';

describe('biometrics', () => {
  test('a sensor without an enrolment is unavailable', async () => {
    jest.mocked(hasHardwareAsync).mockResolvedValue(true);
    jest.mocked(isEnrolledAsync).mockResolvedValue(false);
    expect(await biometrics.isAvailable()).toBe(false);
  });

  test('a cancelled prompt does not authenticate', async () => {
    jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'user_cancel' });
    expect(await biometrics.authenticateUser({ message: 'Unlock', cancelLabel: 'No' })).toBe(false);
  });
});

describe('documentPicker', () => {
  test('a cancelled picker returns null', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await documentPicker.pickDocument(['application/pdf'])).toBeNull();
  });

  test('a file without a reported size has the size null', async () => {
    const asset = { name: 'Rechnung.pdf', uri: URI };
    jest
      .mocked(getDocumentAsync)
      .mockResolvedValue({ canceled: false, assets: [{ ...asset, lastModified: 0 }] });
    expect(await documentPicker.pickDocument(['application/pdf'])).toEqual({
      ...asset,
      sizeInBytes: null,
    });
  });
});

describe('links', () => {
  test('a URL that no app handles throws linkUnsupported', async () => {
    jest.mocked(openURL).mockRejectedValue(new Error('No Activity found'));
    await expect(links.openUrl('tel:0401234')).rejects.toMatchObject({ code: 'linkUnsupported' });
  });

  if (Platform.OS === 'ios') {
    test('cancelling the prompt before a call is no error', async () => {
      jest.mocked(openURL).mockRejectedValue(new Error('Unable to open URL'));
      jest.mocked(canOpenURL).mockResolvedValueOnce(true);
      await expect(links.openUrl('tel:0401234')).resolves.toBeUndefined();
    });
  }

  test('an incoming URL is reported', () => {
    const listener = jest.fn();
    links.subscribe(listener);
    jest.mocked(addEventListener).mock.lastCall![1]({ url: 'testoapp+kehrtag://data' });
    expect(listener).toHaveBeenCalledWith('testoapp+kehrtag://data');
  });
});

describe('mailComposer', () => {
  const message = { recipients: ['kunde@example.com'], subject: 'Rechnung', body: 'Guten Tag' };
  const draft = { ...message, attachmentUris: [URI] };

  test('the draft is passed with its attachments', async () => {
    jest.mocked(composeAsync).mockResolvedValue({ status: MailComposerStatus.SENT });
    await mailComposer.composeMail(draft);
    expect(composeAsync).toHaveBeenLastCalledWith({ ...message, attachments: [URI] });
  });

  test.each([
    [MailComposerStatus.SENT, 'handedOver'],
    [MailComposerStatus.SAVED, 'handedOver'],
    [MailComposerStatus.CANCELLED, 'cancelled'],
  ])('the status %s is reported as %s', async (status, expected) => {
    jest.mocked(composeAsync).mockResolvedValue({ status });
    expect(await mailComposer.composeMail(draft)).toBe(expected);
  });
});

test('sharing passes a file with its media type', async () => {
  await sharing.shareFile({ uri: URI, mediaType: 'application/pdf', title: 'Rechnung' });
  expect(shareAsync).toHaveBeenCalledWith(URI, {
    mimeType: 'application/pdf',
    dialogTitle: 'Rechnung',
  });
});
