/**
 * Installs a global XMLHttpRequest that answers from `getResponseBody(request)`, and returns the
 * array of sent requests. axios looks for the global when it is first imported.
 */
export function installXmlHttpRequestMock(getResponseBody) {
  const requests = [];
  global.XMLHttpRequest = class {
    headers = {};
    onloadend = null;

    open(method, url) {
      Object.assign(this, { method, url });
    }

    setRequestHeader(name, value) {
      this.headers[name] = value;
    }

    getAllResponseHeaders() {
      return 'content-type: application/json';
    }

    async send() {
      requests.push(this);
      this.responseText = JSON.stringify(await getResponseBody(this));
      this.status = 200;
      this.onloadend();
    }
  };
  return requests;
}
