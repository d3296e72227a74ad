// Stands in for the phone's networking, under React Native's own XMLHttpRequest and FormData.
import { DeviceEventEmitter, Platform } from 'react-native';
import convertRequestBody from 'react-native/Libraries/Network/convertRequestBody';

const underWay = new Set();
let lastId = 0;

async function exchange(id, request) {
  const emit = (event, ...facts) => DeviceEventEmitter.emit(event, [id, ...facts]);
  const type = request.headers['content-type'];
  try {
    if (Platform.OS === 'android' && request.data?.formData && type?.startsWith('application/'))
      throw new Error(`multipart != ${type}`);
    const { status, headers, text } = await shop.send(request);
    emit('didReceiveNetworkResponse', status, headers, request.url);
    emit('didReceiveNetworkData', text);
    emit('didCompleteNetworkResponse', '', false);
  } catch (error) {
    emit('didCompleteNetworkResponse', error.message, false);
  } finally {
    underWay.delete(id);
  }
}

export const isQuiet = () => underWay.size === 0;

export default {
  addListener: (event, listener) => DeviceEventEmitter.addListener(event, listener),
  abortRequest() {},
  sendRequest(method, _name, url, headers, body, _type, _incremental, _timeout, created) {
    underWay.add(++lastId);
    created(lastId);
    exchange(lastId, { method, url, headers, data: convertRequestBody(body) });
  },
};
