import { Mutex } from 'async-mutex';
import axios from 'axios';

const BASE_URL = 'https://pubchem.ncbi.nlm.nih.gov/rest/pug/compound/name';
const TIMEOUT_MILLISECONDS = 5000;
// PubChem allows 5 requests per second.
const REQUEST_INTERVAL_MILLISECONDS = 250;
const MAXIMUM_CID = 2 ** 31 - 1;

function createRequest(name) {
  const encodedName = encodeURIComponent(name);
  // PubChem cannot read a slash in the path, even an encoded one.
  return name.includes('/')
    ? {
        method: 'post',
        url: `${BASE_URL}/cids/JSON`,
        headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
        data: `name=${encodedName}`,
      }
    : { method: 'get', url: `${BASE_URL}/${encodedName}/cids/JSON` };
}

/** Creates the PubChem client. It has an axios instance of its own, so it never sends our token. */
export function createPubchemClient(httpAdapter) {
  const client = axios.create({
    adapter: httpAdapter,
    timeout: TIMEOUT_MILLISECONDS,
  });
  const rateLimiter = new Mutex();

  /** Resolves to the first compound id for `name`, or to null for no match and for any failure. */
  async function findCid(name) {
    const release = await rateLimiter.acquire();
    setTimeout(release, REQUEST_INTERVAL_MILLISECONDS);
    try {
      const { data } = await client.request(createRequest(name));
      const cid = data?.IdentifierList?.CID?.[0];
      return Number.isInteger(cid) && cid > 0 && cid <= MAXIMUM_CID
        ? cid
        : null;
    } catch {
      return null;
    }
  }

  return { findCid };
}
