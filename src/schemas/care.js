import max from 'lodash/max';
import { z } from 'zod';
import { LIMITS } from '../config/limits';
import { addMinutes } from '../domain/time/dates';
import { createEntryTimeSchema } from './entryTime';
import { createInstantSchema, createOptionalTextSchema } from './fields';

const DAY_MINUTES = 24 * 60;

/** The handover form. A handover starts when it is saved. */
export function createHandoverFormSchema({ now }) {
  return z.object({
    caregiverId: z.string('Choose a caregiver.'),
    endsAt: createInstantSchema('Choose when it ends.')
      .refine(
        endsAt => endsAt > addMinutes(now, 1),
        'This time has passed. Check the day and the time.',
      )
      .refine(
        endsAt =>
          endsAt <= addMinutes(now, LIMITS.handoverDayCount * DAY_MINUTES),
        `A handover can last up to ${LIMITS.handoverDayCount} days.`,
      ),
    note: createOptionalTextSchema(),
  });
}

/** The form of an open stay, which cannot begin before any of the ended `hospitalStays`. */
export function createHospitalStayFormSchema({ now, hospitalStays }) {
  const lastStart = max(
    hospitalStays.filter(stay => stay.endsAt).map(stay => stay.startsAt),
  );
  return z.object({
    startsAt: createEntryTimeSchema({ now }).refine(
      startsAt => !lastStart || startsAt >= lastStart,
      'This is before the last stay. Check the day and the time.',
    ),
    note: createOptionalTextSchema(),
  });
}
