/**
 * Installs a global XMLHttpRequest that answers with the `{status, data}` of `sendRequest(request)`,
 * and returns the array of sent requests. A rejection is a network error. axios looks for the global when it is first imported.
 */
export function installXmlHttpRequestMock(sendRequest) {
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

    async send(body) {
      requests.push(Object.assign(this, { body }));
      const response = await sendRequest(this).catch(() => null);
      if (!response) {
        this.onerror({});
        return;
      }
      this.status = response.status;
      this.responseText = response.data;
      this.onloadend();
    }
  };
  return requests;
}
