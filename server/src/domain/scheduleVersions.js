import { isDeepStrictEqual } from 'node:util';
import { isSameDevice, mergeFields } from './fieldMerge.js';

// A medication's `scheduleVersions` lists every edit of `schedules` that no later edit was based on,
// the stored one included, and is null while there is only one. `fieldVersions.scheduleVersions`
// has their writers at the same indexes, so that no device token reaches another phone.

function createCandidate(writer, { schedules, replacedSchedules }) {
  return {
    writer,
    scheduleVersion: {
      revision: writer.revision,
      by: writer.userId,
      at: writer.updatedAt,
      schedules,
      replacedSchedules: replacedSchedules?.at(-1)?.schedules ?? [],
    },
  };
}

function listStoredCandidates({ record, fieldVersions }) {
  return (
    record.scheduleVersions?.map((scheduleVersion, index) => ({
      writer: fieldVersions.scheduleVersions[index],
      scheduleVersion,
    })) ?? [
      createCandidate(
        fieldVersions.schedules ?? fieldVersions.creation,
        record,
      ),
    ]
  );
}

function hasSchedules({ scheduleVersion }, schedules) {
  return isDeepStrictEqual(scheduleVersion.schedules, schedules);
}

/**
 * Like `mergeFields`, and also retains the schedules that lose a conflict. An update of `schedules`
 * supersedes the versions that its author saw and those of its own device.
 */
export function mergeMedicationFields(update) {
  const result = mergeFields(update);
  const { record, fields, baseRevision, version } = update;
  if (!fields.schedules) {
    return result;
  }

  const seenRevision = Math.max(
    baseRevision,
    fields.resolvedVersionRevision ?? 0,
  );
  const storedSchedules = result.appliedFields.schedules ?? record.schedules;
  const isConcurrent = ({ writer }) =>
    writer.revision > seenRevision && !isSameDevice(writer, version);
  const otherCandidates = listStoredCandidates(update).filter(
    candidate =>
      !hasSchedules(candidate, fields.schedules) &&
      (isConcurrent(candidate) || hasSchedules(candidate, storedSchedules)),
  );
  const isApplied = 'schedules' in result.appliedFields;
  if (!isApplied && otherCandidates.length === 0 && !record.scheduleVersions) {
    return result;
  }

  const candidates = [...otherCandidates, createCandidate(version, fields)];
  const hasConflict = otherCandidates.length > 0;
  return {
    ...result,
    appliedFields: {
      ...result.appliedFields,
      // Only a phone's unsent update needs this value. Stored, it would outlive a database restore.
      resolvedVersionRevision: null,
      scheduleVersions: hasConflict
        ? candidates.map(({ scheduleVersion }) => scheduleVersion)
        : null,
    },
    fieldVersions: {
      ...result.fieldVersions,
      scheduleVersions: hasConflict
        ? candidates.map(({ writer }) => writer)
        : null,
    },
  };
}
