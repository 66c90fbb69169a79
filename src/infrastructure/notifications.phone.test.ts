import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotifications } from './notifications';

const library = jest.mocked(ExpoNotifications);
const DATA = { appointmentId: 'a1' };
const RESPONSE = { notification: { request: { content: { data: DATA } } } } as never;

beforeEach(() => jest.clearAllMocks());

test('banners are shown in the foreground', async () => {
  createNotifications();
  const [handler] = library.setNotificationHandler.mock.lastCall!;
  expect(await handler!.handleNotification(RESPONSE)).toMatchObject({ shouldShowBanner: true });
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the permission %j is %s', async (response, expected) => {
  library.getPermissionsAsync.mockResolvedValue(response as never);
  expect(await createNotifications().getPermission()).toBe(expected);
});

test('a notification is shown at once, on Android in the channel that was created', async () => {
  const notifications = createNotifications();
  await notifications.requestPermission('Termine');
  await notifications.showNotification({ id: 'a1', title: 'Title', body: 'Body', data: DATA });

  const channelId = library.setNotificationChannelAsync.mock.lastCall?.[0];
  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'a1',
    content: { title: 'Title', body: 'Body', data: DATA, sound: true },
    trigger: Platform.OS === 'android' ? { channelId } : null,
  });
});

test('an opened notification is reported', () => {
  const listener = jest.fn();
  createNotifications().subscribe(listener);
  library.addNotificationResponseReceivedListener.mock.lastCall![0](RESPONSE);
  expect(listener.mock.calls).toEqual([[DATA]]);
});

test('the notification that started the app is reported and cleared', () => {
  library.getLastNotificationResponse.mockReturnValueOnce(RESPONSE);
  const listener = jest.fn();
  createNotifications().subscribe(listener);
  expect(listener.mock.calls).toEqual([[DATA]]);
  expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
