const CAPTIVE_PORTAL_PAGE =
  '<!doctype html><title>Guest Wi-Fi</title><h1>Enter your room number to connect</h1>';

function refuseRequest(reply) {
  return reply.code(503).send({ message: 'The failure switch is set to "refuse".' });
}

function stallRequest(reply) {
  return reply.hijack();
}

function sendCaptivePortal(reply) {
  return reply.type('text/html').send(CAPTIVE_PORTAL_PAGE);
}

function sendTruncatedCatalog(reply, catalog) {
  const body = Buffer.from(JSON.stringify(catalog));
  reply.type('application/json').header('content-length', body.length).hijack();
  reply.raw.writeHead(200, reply.getHeaders());
  reply.raw.write(body.subarray(0, Math.floor(body.length / 2)), () => reply.raw.destroy());
  return reply;
}

function sendInvalidCatalog(reply, catalog) {
  const danglingRow = { placeId: 'missing-place', noPregnancy: false, mobilityRequired: 'any' };
  return reply.send({ ...catalog, restrictions: [...catalog.restrictions, danglingRow] });
}

/** Failures of every API route, by the value of the `failure` switch. */
export const CONNECTION_FAILURES = {
  refuse: refuseRequest,
  stall: stallRequest,
  captivePortal: sendCaptivePortal,
};

/** Failures of `GET /catalog` alone: the version check succeeds, so the app starts a download. */
export const DOWNLOAD_FAILURES = {
  truncate: sendTruncatedCatalog,
  invalid: sendInvalidCatalog,
};
