/**
 * Returns one `{userId, deviceToken}` for each other device whose edit a delete discards unseen:
 * those that wrote a field group after the delete's `baseRevision`. A delete without one has none.
 */
export function listUnseenEditors(fieldVersions, { baseRevision, version }) {
  const getDeviceKey = ({ userId, deviceToken }) => `${userId} ${deviceToken}`;
  const editors = new Map(
    Object.entries(fieldVersions)
      .filter(
        ([group, edit]) => group !== 'creation' && edit.revision > baseRevision,
      )
      .map(([, { userId, deviceToken }]) => ({ userId, deviceToken }))
      .map(editor => [getDeviceKey(editor), editor]),
  );
  editors.delete(getDeviceKey(version));
  return [...editors.values()];
}
