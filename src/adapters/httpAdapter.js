import axios from 'axios';

/** The XMLHttpRequest transport, whose timeout runs natively and so also fires in the background. */
export function createHttpAdapter() {
  return axios.getAdapter('xhr');
}
