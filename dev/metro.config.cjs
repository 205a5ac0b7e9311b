const http = require("node:http");
const { getDefaultConfig } = require("expo/metro-config");

// In production the server's pages and the web app share an origin, and link to each other by path.
const SERVER_PAGE_PATH = /^\/(g|s|unsubscribe|privacy|terms|delete-account)([/?]|$)/;

function proxyToServer(request, response, onError) {
  const { method, url: path, headers } = request;
  const port = process.env.EXPO_PUBLIC_DEV_API_PORT;
  const serverRequest = http.request({ host: "127.0.0.1", port, method, path, headers });
  serverRequest.on("error", onError).on("response", serverResponse => {
    response.writeHead(serverResponse.statusCode, serverResponse.headers);
    serverResponse.pipe(response);
  });
  request.pipe(serverRequest);
}

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push("woff2");
config.server.enhanceMiddleware = metroMiddleware => (request, response, next) => {
  const handleRequest = SERVER_PAGE_PATH.test(request.url) ? proxyToServer : metroMiddleware;
  return handleRequest(request, response, next);
};

module.exports = config;
