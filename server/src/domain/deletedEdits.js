const getDeviceKey = ({ userId, deviceToken }) => `${userId} ${deviceToken}`;

const NON_GROUP_KEYS = ['creation', 'scheduleVersions'];

function listGroupVersions(fieldVersions) {
  return Object.entries(fieldVersions)
    .filter(([key]) => !NON_GROUP_KEYS.includes(key))
    .map(([, version]) => version);
}

/**
 * Returns `{userId, deviceToken, lostFields}` for each other device whose edit a delete discards
 * unnoticed: it wrote a field group after the delete's `baseRevision`, or it has yet to receive one
 * of `undeliveredConflicts`, whose lost values become its `lostFields`.
 * @param {{userId: string, deviceToken: string, conflicts: object[]}[]} undeliveredConflicts
 */
export function listUnseenEditors(
  fieldVersions,
  { baseRevision, version },
  undeliveredConflicts = [],
) {
  const unseenVersions = listGroupVersions(fieldVersions).filter(
    edit => edit.revision > baseRevision,
  );
  const editors = new Map();
  for (const edit of [...unseenVersions, ...undeliveredConflicts]) {
    const { userId, deviceToken, conflicts = [] } = edit;
    const lostFields = {
      ...editors.get(getDeviceKey(edit))?.lostFields,
      ...Object.fromEntries(
        conflicts.map(({ field, lostValue }) => [field, lostValue]),
      ),
    };
    editors.set(getDeviceKey(edit), { userId, deviceToken, lostFields });
  }
  editors.delete(getDeviceKey(version));
  return [...editors.values()];
}
