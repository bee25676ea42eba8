const PUBCHEM_URL_PATTERN =
  /^https:\/\/pubchem\.ncbi\.nlm\.nih\.gov\/rest\/pug\/compound\/name\/(?:([^/]+)\/)?cids\/JSON$/;
const NOT_FOUND_BODY = {
  Fault: { Code: 'PUGREST.NotFound', Message: 'No CID found' },
};

/**
 * Wraps an axios adapter so that requests to PubChem are answered locally, in PUG REST's format.
 * `cidsByName` has lowercase names; any other name gets PubChem's 404.
 */
export function addFakePubchem(httpAdapter, cidsByName = { aspirin: 2244 }) {
  return async config => {
    const match = PUBCHEM_URL_PATTERN.exec(config.url);
    if (!match) {
      return httpAdapter(config);
    }
    const name = decodeURIComponent(match[1] ?? config.data.split('=')[1]);
    const cid = cidsByName[name.toLowerCase()];
    const body = cid ? { IdentifierList: { CID: [cid] } } : NOT_FOUND_BODY;
    const status = cid ? 200 : 404;
    return { status, data: JSON.stringify(body), headers: {}, config };
  };
}
