import differenceBy from 'lodash/differenceBy';
import max from 'lodash/max';
import { z } from 'zod';
import { LIMITS } from '../config/limits';
import { listAdmissions } from '../domain/team/hospitalStays';
import { MINUTES_PER_DAY, addMinutes } from '../domain/time/dates';
import { createEntryTimeSchema } from './entryTime';
import { createInstantSchema, createOptionalTextSchema } from './fields';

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
          endsAt <= addMinutes(now, LIMITS.handoverDayCount * MINUTES_PER_DAY),
        `A handover can last up to ${LIMITS.handoverDayCount} days.`,
      ),
    note: createOptionalTextSchema(),
  });
}

/** The form of an open stay, which cannot begin before any of the ended `hospitalStays`. */
export function createOpenStayFormSchema({ now, hospitalStays }) {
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

/** The form of an ended `admission`, which cannot overlap another one of `hospitalStays`. */
export function createEndedStayFormSchema({ now, hospitalStays, admission }) {
  const otherAdmissions = listAdmissions(
    differenceBy(hospitalStays, admission.stays, 'id'),
  );
  const overlapsOtherAdmission = ({ startsAt, endsAt }) =>
    otherAdmissions.some(
      other =>
        other.startsAt < endsAt && (!other.endsAt || startsAt < other.endsAt),
    );
  return z
    .object({
      startsAt: createEntryTimeSchema({ now }),
      // A future end would turn off reminders without the daily question.
      endsAt: createEntryTimeSchema({ now, record: { at: admission.endsAt } }),
      note: createOptionalTextSchema(),
    })
    .refine(({ startsAt, endsAt }) => startsAt <= endsAt, {
      path: ['endsAt'],
      message: 'This is before the stay began. Check the day and the time.',
    })
    .refine(period => !overlapsOtherAdmission(period), {
      path: ['endsAt'],
      message: 'This overlaps another stay. Check the days and the times.',
    });
}
