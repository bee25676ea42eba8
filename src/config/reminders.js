/** How long the notification action postpones a reminder. */
export const SNOOZE_MINUTES = 15;

export const SNOOZE_LABEL = `Remind me in ${SNOOZE_MINUTES} minutes`;
