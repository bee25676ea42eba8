import { buildLink } from '../../domain/calendar/calendarLinks';

/** Returns where the event of a change can be while the change is unconfirmed. */
function listUnconfirmedLinks({ link, event }) {
  const isMove = event && event.start !== link.start;
  return isMove
    ? [link, { ...link, deviceEventId: null, start: event.start }]
    : [link];
}

/**
 * Applies the result of `planCalendarChanges` to the device. A change that fails keeps its link, so
 * the next run retries it, and does not stop the others.
 *
 * @param {object} options
 * @param {(links: object[]) => Promise<void>} options.saveLinks
 * @returns {Promise<{links: object[], failureCount: number}>}
 */
export async function applyCalendarChanges({
  changes: { creates, updates, removals, unchangedLinks },
  deviceCalendar,
  saveLinks,
  onProgress,
}) {
  async function removeEvent({ link }) {
    await deviceCalendar.removeEvent(link.deviceEventId);
    return [];
  }

  async function updateEvent({ link, event }) {
    await deviceCalendar.updateEvent(link.deviceEventId, event);
    const { calendarId, deviceEventId } = link;
    return [buildLink({ reference: link, event, calendarId, deviceEventId })];
  }

  async function createEvent({ link, event }) {
    const id = await deviceCalendar.createEvent(link.calendarId, event);
    return [{ ...link, deviceEventId: id }];
  }

  const operations = [
    ...removals.map(change => ({ change, applyChange: removeEvent })),
    ...updates.map(change => ({ change, applyChange: updateEvent })),
    ...creates.map(change => ({ change, applyChange: createEvent })),
  ];

  // The links are stored first, so that no event is without one if the app is terminated below.
  await saveLinks([
    ...unchangedLinks,
    ...operations.flatMap(({ change }) => listUnconfirmedLinks(change)),
  ]);

  const links = [...unchangedLinks];
  let failureCount = 0;
  for (const [index, { change, applyChange }] of operations.entries()) {
    onProgress({ completedCount: index, totalCount: operations.length });
    try {
      links.push(...(await applyChange(change)));
    } catch {
      links.push(...listUnconfirmedLinks(change));
      failureCount += 1;
    }
  }
  await saveLinks(links);
  return { links, failureCount };
}
