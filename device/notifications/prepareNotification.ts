import {HUE_RAMPS} from '@michikusa/core/brand/palette';
import notifee, {
  AndroidImportance,
  type Notification,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {i18n} from '../../src/utils/i18n';

const IMPORTANCE_BY_CHANNEL = {
  notices: AndroidImportance.DEFAULT,
  tracking: AndroidImportance.LOW,
};

// On Android, notifee renders titles and bodies as HTML.
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;
}

/** Creates or renames the Android channel, and returns the fields that every notification shares. */
export async function prepareNotification(
  channelId: keyof typeof IMPORTANCE_BY_CHANNEL,
  title: string,
  body: string,
): Promise<Notification> {
  await notifee.createChannel({
    id: channelId,
    name: i18n.t(`device.channels.${channelId}`),
    importance: IMPORTANCE_BY_CHANNEL[channelId],
  });
  return {
    title: escapeText(title),
    body: escapeText(body),
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: HUE_RAMPS.lime[700],
      // Without a press action, a tap does not open the app.
      pressAction: {id: 'default'},
    },
  };
}
