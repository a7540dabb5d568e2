import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

const emit = (event, body) => DeviceEventEmitter.emit(event, body);
const javaError = (code, message) => Object.assign(new Error(message), { code });
const ioError = (code) => javaError(code, 'java.io.IOException: read failed, socket might closed');
const deviceAt = (address) => ({ name: address, address, id: address, type: 'CLASSIC' });

/**
 * RNBluetoothClassicModule.java, patched, and the phone around it. Calls wait their turn on one
 * thread until `run`, and those that concern a socket are written to `log`. Needs fake timers.
 */
class Radio {
  apiLevel = 34;
  present = true;
  enabled = true;
  permitted = true;
  inFront = true;
  bonded = [];
  /** 'pass', 'fail', or 'hang', which holds up the whole thread. */
  writes = 'pass';
  log = [];
  /** Open system prompts, each a function that answers it. */
  prompts = [];
  attempts = new Map();
  sockets = new Map();
  thread = [];

  async run(calls = Infinity) {
    await jest.advanceTimersByTimeAsync(0);
    while (calls-- > 0 && this.thread.length > 0 && !this.thread[0].hangs()) {
      this.thread.shift().run();
      await jest.advanceTimersByTimeAsync(0);
    }
  }

  async result(promise) {
    const [value] = await Promise.all([promise, this.run()]);
    return value;
  }

  accept(address) {
    const { options, resolve } = this.attempts.get(address);
    this.attempts.delete(address);
    this.sockets.set(address, { delimiter: '\n', charset: 'ascii', ...options, buffer: '' });
    resolve(deviceAt(address));
  }

  refuse(address) {
    this.attempts.get(address).reject(ioError('EUNSPECIFIED'));
    this.attempts.delete(address);
  }

  receive(address, bytes) {
    const socket = this.sockets.get(address);
    const text = Buffer.from(bytes).toString('latin1');
    socket.buffer +=
      socket.charset === 'ISO-8859-1' ? text : text.replace(/[\x80-\xff]/g, '\ufffd');
    while (socket.listening && socket.buffer) {
      const data = read(socket);
      if (data === null) return;
      emit(`DEVICE_READ@${address}`, { device: deviceAt(address), data });
    }
  }

  /** The reading thread fails. The library forgets whichever socket has that address now. */
  failSocket(address) {
    this.sockets.delete(address);
    emit(`DEVICE_DISCONNECTED@${address}`, { error: 'bt socket closed, read return: -1' });
  }

  /** Android's broadcast that a device is gone, which the library hears only in front. */
  loseDevice(address) {
    if (!this.inFront) return;
    this.sockets.delete(address);
    emit('DEVICE_DISCONNECTED', { device: deviceAt(address) });
  }

  switchOff() {
    this.enabled = false;
    if (this.inFront) emit('BLUETOOTH_DISABLED', { state: 'DISABLED', enabled: false });
  }
}

export let radio = new Radio();

beforeEach(() => {
  jest.useFakeTimers();
  radio = new Radio();
});

function read(socket) {
  const { buffer, delimiter } = socket;
  const end = delimiter ? buffer.indexOf(delimiter) : buffer.length;
  if (end < 0) return null;
  socket.buffer = buffer.slice(end + delimiter.length);
  return buffer.slice(0, end);
}

function call(entry, body, hangs = () => false) {
  if (entry) radio.log.push(entry);
  return new Promise((resolve, reject) => {
    const run = () => {
      try {
        resolve(body());
      } catch (error) {
        reject(error);
      }
    };
    radio.thread.push({ run, hangs });
  });
}

function requireEnabled() {
  if (!radio.enabled) throw javaError('BLUETOOTH_NOT_ENABLED', 'Bluetooth mAdapter is not enabled');
}

function requirePermission() {
  if (radio.apiLevel >= 31 && !radio.permitted) throw new Error('java.lang.SecurityException');
}

function socketAt(address) {
  requireEnabled();
  if (radio.sockets.has(address)) return radio.sockets.get(address);
  throw javaError('NOT_CURRENTLY_CONNECTED', `Not connected to ${address}`);
}

/** A socket has one data listener, not a count of them, and a new socket has none. */
function setListening(event, listening) {
  const [type, address] = event.split('@');
  if (type !== 'DEVICE_READ') return;
  call(`${listening ? 'listen' : 'unlisten'} ${address}`, () => {
    if (radio.sockets.has(address)) radio.sockets.get(address).listening = listening;
  });
}

function prompt(entry) {
  radio.log.push(entry);
  return new Promise((answer) => radio.prompts.push(answer));
}

const bluetoothModule = {
  isBluetoothAvailable: () => call(null, () => radio.present),
  isBluetoothEnabled: () => call(null, () => radio.present && radio.enabled),
  getBondedDevices: () =>
    call(null, () => {
      requireEnabled();
      requirePermission();
      return radio.bonded;
    }),
  requestBluetoothEnabled: () =>
    call(null, async () => {
      requirePermission();
      radio.enabled = await prompt('ask to enable');
      if (!radio.enabled) throw new Error('User did not enable Bluetooth');
      return true;
    }),
  connectToDevice: (address, options) =>
    call(`connect ${address}`, () => {
      requireEnabled();
      if (radio.attempts.has(address)) throw javaError('ALREADY_CONNECTING', 'Already attempting');
      if (radio.sockets.has(address)) return deviceAt(address);
      return new Promise((resolve, reject) =>
        radio.attempts.set(address, { options, resolve, reject }),
      );
    }),
  disconnectFromDevice: (address) =>
    call(`close ${address}`, () => socketAt(address) && radio.sockets.delete(address)),
  isDeviceConnected: (address) =>
    call(`check ${address}`, () => {
      requireEnabled();
      return radio.sockets.has(address);
    }),
  readFromDevice: (address) => call(`read ${address}`, () => read(socketAt(address))),
  writeToDevice: (address, base64) =>
    call(
      `write ${address} ${Buffer.from(base64, 'base64').toString('latin1')}`,
      () => {
        socketAt(address);
        if (radio.writes === 'fail') throw ioError('WRITE_FAILED');
        return true;
      },
      () => radio.writes === 'hang',
    ),
  addListener: (event) => setListening(event, true),
  removeListener: (event) => setListening(event, false),
};

const permissionsModule = {
  checkPermission: (name) =>
    call(
      null,
      () => name.endsWith('.BLUETOOTH_CONNECT') && radio.apiLevel >= 31 && radio.permitted,
    ),
  requestPermission: (name) =>
    call(null, async () => {
      radio.permitted = await prompt(`ask for ${name}`);
      return radio.permitted ? 'granted' : 'denied';
    }),
};

// Neither is linked on iOS.
if (Platform.OS === 'android') {
  NativeModules.RNBluetoothClassic = bluetoothModule;
  Object.defineProperty(NativeModules, 'PermissionsAndroid', { value: permissionsModule });
  Object.defineProperty(Platform, 'Version', { get: () => radio.apiLevel });
}
