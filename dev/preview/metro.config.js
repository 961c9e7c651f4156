const { getDefaultConfig } = require('expo/metro-config');
const { join } = require('node:path');
const { handlePreviewRequest } = require('./previewRoutes');

const config = getDefaultConfig(__dirname);

config.watchFolders = [join(__dirname, '../..')];
config.server.enhanceMiddleware =
  metroMiddleware => (request, response, next) =>
    handlePreviewRequest(request, response, () =>
      metroMiddleware(request, response, next),
    );

module.exports = config;
