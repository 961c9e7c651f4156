const { readdirSync } = require('node:fs');
const { readFile } = require('node:fs/promises');
const { dirname, extname, join } = require('node:path');
const { text } = require('node:stream/consumers');
const { printPdf } = require('./printPdf');

const FONT_DIRECTORY = join(__dirname, '../../assets/fonts');
const WASM_PATH = require.resolve('@evolu/sqlite-wasm/sqlite3.wasm');
const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];

const CONTENT_TYPES = {
  '.js': 'text/javascript',
  '.ttf': 'font/ttf',
  '.wasm': 'application/wasm',
};

// Metro cannot bundle the SQLite loader or PDF.js, so they are served unchanged.
const STATIC_FILE_PATHS = new Map([
  ['/vendor/sqlite3.js', join(dirname(WASM_PATH), 'sqlite3.js')],
  ['/vendor/sqlite3.wasm', WASM_PATH],
  ['/vendor/pdfjs.js', require.resolve('unpdf/pdfjs')],
  ...readdirSync(FONT_DIRECTORY)
    .filter(name => extname(name) === '.ttf')
    .map(name => [`/fonts/${name}`, join(FONT_DIRECTORY, name)]),
]);

async function serveStaticFile(request, response) {
  const content = await readFile(STATIC_FILE_PATHS.get(request.url));
  response.setHeader('Content-Type', CONTENT_TYPES[extname(request.url)]);
  response.end(content);
}

async function servePdf(request, response) {
  if (
    !LOOPBACK_ADDRESSES.includes(request.socket.remoteAddress) ||
    request.headers['sec-fetch-site'] !== 'same-origin'
  ) {
    response.writeHead(403).end('Only the local preview page may print');
    return;
  }
  const pdfBytes = await printPdf(await text(request));
  response.setHeader('Content-Type', 'application/pdf');
  response.end(pdfBytes);
}

function handlePreviewRequest(request, response, next) {
  function sendError(error) {
    console.error(error);
    response.writeHead(500).end(error.message);
  }

  if (STATIC_FILE_PATHS.has(request.url)) {
    serveStaticFile(request, response).catch(sendError);
  } else if (request.method === 'POST' && request.url === '/print-pdf') {
    servePdf(request, response).catch(sendError);
  } else {
    next();
  }
}

module.exports = { handlePreviewRequest };
