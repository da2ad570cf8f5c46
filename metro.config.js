const {getDefaultConfig} = require('expo/metro-config');
const {createProxyMiddleware} = require('http-proxy-middleware');

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, not at launch.
config.transformer.getTransformOptions = async () => ({
  transform: {experimentalImportSupport: true, inlineRequires: true},
});

// Under `npm start` the backend listens on loopback only. A browser and a phone
// both reach it here, at the address that they load the app from.
const target = process.env.DEV_BACKEND_URL;
if (target) {
  const relay = createProxyMiddleware({
    target,
    pathFilter: path => /^\/(auth|accounts|demo)(\/|$)/.test(path),
  });
  config.server.enhanceMiddleware = metro => (request, response, next) =>
    relay(request, response, () => metro(request, response, next));
}

module.exports = config;
