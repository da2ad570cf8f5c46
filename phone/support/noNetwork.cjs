// Loaded first into Expo's command line, so that it reaches nothing but mocks.
const dgram = require('node:dgram');
const net = require('node:net');

const refusal = () =>
  Object.assign(new Error('There is no network.'), {code: 'ENOTFOUND'});

const {connect} = net.Socket.prototype;
net.Socket.prototype.connect = function (...args) {
  const [{host = 'localhost', path}] = args.flat();
  if (path || ['localhost', '127.0.0.1', '::1'].includes(host)) {
    return connect.apply(this, args);
  }
  process.nextTick(() => this.destroy(refusal()));
  return this;
};

// Expo looks for the machine's own address over UDP.
dgram.createSocket = () => {
  throw refusal();
};

const mockPort = process.env.MOCK_EXPO_PORT;
if (mockPort) {
  const {request} = require('node:http');
  require('node:https').request = (options, ...rest) =>
    request(
      {...options, protocol: 'http:', hostname: '127.0.0.1', port: mockPort},
      ...rest,
    );
}
