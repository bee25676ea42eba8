import escape from 'lodash/escape';
import unescape from 'lodash/unescape';
import { Platform } from 'react-native';
import { AndroidStyle, AndroidVisibility } from 'react-native-notify-kit';
import { SNOOZE_LABEL } from '../config/reminders';

/**
 * @typedef {object} LocalNotification
 * @property {string} id A notification replaces the one with the same id.
 * @property {'reminders' | 'alerts' | 'updates'} channel
 * @property {string} title
 * @property {string} body
 * @property {string | null} patientId
 * @property {string} [at] When it is due.
 * @property {object} [target] The fields that a press reports besides `patientId`.
 * @property {boolean} [canSnooze] True if it has the snooze action.
 * @property {boolean} [isSilent] True for a correction, which must not alert again.
 * @property {string} [phoneTimeZone] The phone's zone when it was scheduled.
 */

export const URGENT_CHANNEL_IDS = ['reminders', 'alerts'];

export const SNOOZE_ACTION_ID = 'snooze';
export const SNOOZE_CATEGORY = {
  id: 'snoozable',
  actions: [{ id: SNOOZE_ACTION_ID, title: SNOOZE_LABEL }],
};

// Android parses the title and the body as HTML.
const encodeText = text => (Platform.OS === 'android' ? escape(text) : text);
const decodeText = text => (Platform.OS === 'android' ? unescape(text) : text);

function toAndroidOptions({ channel, body, at, canSnooze, isSilent }) {
  return {
    channelId: channel,
    smallIcon: 'ic_notification',
    visibility: AndroidVisibility.PRIVATE,
    pressAction: { id: 'default' },
    // The default style truncates the body to one line.
    style: { type: AndroidStyle.BIGTEXT, text: encodeText(body) },
    showTimestamp: true,
    onlyAlertOnce: Boolean(isSilent),
    ...(at && { timestamp: Date.parse(at) }),
    ...(canSnooze && {
      actions: [{ title: SNOOZE_LABEL, pressAction: { id: SNOOZE_ACTION_ID } }],
    }),
  };
}

function toIosOptions({ channel, patientId, canSnooze, isSilent }) {
  const isUrgent = URGENT_CHANNEL_IDS.includes(channel);
  return {
    threadId: patientId ?? channel,
    ...(canSnooze && { categoryId: SNOOZE_CATEGORY.id }),
    ...(isSilent
      ? { interruptionLevel: 'passive' }
      : isUrgent && { sound: 'default', interruptionLevel: 'timeSensitive' }),
  };
}

/** @param {LocalNotification} notification */
export function toLibraryNotification(notification) {
  const { id, title, body, channel, patientId, at, phoneTimeZone } =
    notification;
  const { target, canSnooze } = notification;
  return {
    id,
    title: encodeText(title),
    body: encodeText(body),
    // The library rejects null, undefined and boolean values in `data`.
    data: {
      channel,
      patientId: patientId ?? '',
      at: at ?? '',
      phoneTimeZone: phoneTimeZone ?? '',
      options: JSON.stringify({ target, canSnooze }),
    },
    android: toAndroidOptions(notification),
    ios: toIosOptions(notification),
  };
}

/** @returns {LocalNotification} */
export function fromLibraryNotification({ id, title, body, data = {} }) {
  return {
    id,
    channel: data.channel,
    title: decodeText(title),
    body: decodeText(body),
    patientId: data.patientId || null,
    at: data.at || undefined,
    phoneTimeZone: data.phoneTimeZone || undefined,
    ...JSON.parse(data.options ?? '{}'),
  };
}
