/** Stores the JPEG `bytes` of a medicationPhoto. */
export async function insertPhotoContent(
  { database, transaction },
  photoId,
  bytes,
) {
  await database.models.photoContent.create(
    { photoId, bytes },
    { returning: false, transaction },
  );
}

/** Returns the JPEG bytes of a medicationPhoto, or undefined. */
export async function findPhotoContent({ database, transaction }, photoId) {
  const content = await database.models.photoContent.findByPk(photoId, {
    raw: true,
    transaction,
  });
  return content?.bytes;
}

/** Deletes the JPEG bytes of a medicationPhoto, if they were uploaded. */
export async function deletePhotoContent({ database, transaction }, photoId) {
  await database.models.photoContent.destroy({
    where: { photoId },
    transaction,
  });
}
