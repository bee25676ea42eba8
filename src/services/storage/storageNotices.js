// Each has a fixed id, so a repeated fault shows one notice.

export const SAVE_FAILED_NOTICE = {
  id: 'saveFailed',
  type: 'storage',
  message:
    'This phone’s storage may be full. Updates from other caregivers still show, but new entries can’t be saved until you free up some space.',
};

export const QUEUE_LOST_NOTICE = {
  id: 'queueLost',
  type: 'storage',
  message:
    'Entries on this phone that hadn’t been sent yet could not be read. Check your latest doses and entries, and add any that are missing.',
};

export const CACHE_DAMAGED_NOTICE = {
  id: 'cacheDamaged',
  type: 'storage',
  message:
    'Some information saved on this phone could not be read. Goldcrest downloads it again when you are online. Your unsent entries are safe.',
};
