import chunk from 'lodash/chunk';
import range from 'lodash/range';

// Android cannot read a value above about 2 MB. A UTF-16 code unit takes at most 3 bytes.
const MAXIMUM_PART_LENGTH = 200000;
// Older Android versions allow 999 variables in an SQLite statement.
const MAXIMUM_KEY_COUNT = 500;
const PART_SEPARATOR = '#';
const PART_HEADER_PATTERN = /^parts:(\d{1,4})$/;

/** Read in place of a document that is stored but is not valid JSON. */
export const CORRUPT_DOCUMENT = Symbol('corrupt document');

function listPartKeys(key, partCount) {
  return range(partCount).map(index => `${key}${PART_SEPARATOR}${index}`);
}

function splitText(text) {
  const parts = [];
  let start = 0;
  while (start < text.length) {
    let end = start + MAXIMUM_PART_LENGTH;
    // Half of a surrogate pair would not survive conversion to UTF-8.
    if (text.codePointAt(end - 1) > 0xffff) {
      end -= 1;
    }
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

function parseDocument(text) {
  try {
    return JSON.parse(text);
  } catch {
    return CORRUPT_DOCUMENT;
  }
}

/** Stores JSON documents of any size in `keyValueStorage`, splitting large ones into parts. */
export function createDocumentStorage(keyValueStorage) {
  const partCounts = new Map();

  async function readValues(keys) {
    const values = {};
    for (const batch of chunk(keys, MAXIMUM_KEY_COUNT)) {
      Object.assign(values, await keyValueStorage.getMany(batch));
    }
    return values;
  }

  async function joinParts(key, partCount) {
    partCounts.set(key, partCount);
    const partKeys = listPartKeys(key, partCount);
    const parts = await readValues(partKeys);
    return partKeys.every(partKey => parts[partKey])
      ? partKeys.map(partKey => parts[partKey]).join('')
      : '';
  }

  /** Resolves to the documents by key; a key that is not stored is absent. */
  async function readDocuments(keys) {
    const documents = {};
    for (const [key, value] of Object.entries(await readValues(keys))) {
      if (typeof value === 'string') {
        const header = PART_HEADER_PATTERN.exec(value);
        documents[key] = parseDocument(
          header ? await joinParts(key, Number(header[1])) : value,
        );
      }
    }
    return documents;
  }

  /** Writes all `documents`, an object by key, in one atomic batch. */
  async function writeDocuments(documents) {
    const values = {};
    const writtenPartCounts = new Map();
    for (const [key, content] of Object.entries(documents)) {
      const text = JSON.stringify(content);
      const parts = text.length > MAXIMUM_PART_LENGTH ? splitText(text) : [];
      values[key] = parts.length > 0 ? `parts:${parts.length}` : text;
      // A part that is no longer needed is emptied, so no deleted content stays in it.
      const keyCount = Math.max(parts.length, partCounts.get(key) ?? 0);
      listPartKeys(key, keyCount).forEach((partKey, index) => {
        values[partKey] = parts[index] ?? '';
      });
      writtenPartCounts.set(key, parts.length);
    }
    await keyValueStorage.setMany(values);
    writtenPartCounts.forEach((count, key) => partCounts.set(key, count));
  }

  /** Resolves to the keys of all stored documents. */
  async function listKeys() {
    const keys = await keyValueStorage.getAllKeys();
    return keys.filter(key => !key.includes(PART_SEPARATOR));
  }

  /** Removes the documents that `selectKeys` picks from all keys, those of parts included. */
  async function removeDocuments(selectKeys) {
    const keys = selectKeys(await keyValueStorage.getAllKeys());
    for (const batch of chunk(keys, MAXIMUM_KEY_COUNT)) {
      await keyValueStorage.removeMany(batch);
    }
  }

  return { readDocuments, writeDocuments, listKeys, removeDocuments };
}
