export const OPERATION_LABELS = {
  create: 'Added',
  update: 'Changed',
  delete: 'Deleted',
};

// The lists are not virtualized, and days offline can queue hundreds of changes.
export const MAXIMUM_ROW_COUNT = 30;
