// A local OpenID provider. oauth2-mock-server supplies discovery, keys and the code flow with PKCE.
// This file adds a login page, and the id_token response that Apple and Google give a browser.
import { hash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { Events, OAuth2Issuer, OAuth2Service } from 'oauth2-mock-server';
import { renderLoginPage } from './loginPage.js';

export const DEV_CLIENT_ID = 'plumjar-dev';

// A subject must be ASCII, and a typed login may not be.
const getSubject = (login) => hash('sha256', login);

function applyLoginsToCodeFlow(service) {
  const subjectsByCode = new Map();
  service.on(Events.BeforeAuthorizeRedirect, ({ url }, request) => {
    subjectsByCode.set(url.searchParams.get('code'), getSubject(request.query.login));
  });
  service.on(Events.BeforeTokenSigning, ({ payload }, request) => {
    payload.sub = subjectsByCode.get(request.body.code);
  });
}

async function createIdTokenRedirectUrl(issuer, params) {
  const claims = {
    sub: getSubject(params.get('login')),
    aud: params.get('client_id'),
    nonce: params.get('nonce'),
  };
  const idToken = await issuer.buildToken({
    scopesOrTransform: (header, payload) => Object.assign(payload, claims),
  });
  const url = new URL(params.get('redirect_uri'));
  url.hash = new URLSearchParams({ id_token: idToken, state: params.get('state') ?? '' });
  return url.href;
}

async function handleRequest(service, request, response) {
  const { pathname, searchParams: params } = new URL(service.issuer.url + request.url);
  if (pathname !== '/authorize') {
    service.requestHandler(request, response);
  } else if (!URL.canParse(params.get('redirect_uri'))) {
    response.writeHead(400, { 'content-type': 'text/plain' }).end('redirect_uri: expected a URL');
  } else if (!params.has('login')) {
    response.writeHead(200, { 'content-type': 'text/html' }).end(renderLoginPage(params));
  } else if (params.get('response_type')?.includes('id_token')) {
    const location = await createIdTokenRedirectUrl(service.issuer, params);
    response.writeHead(302, { location }).end();
  } else {
    service.requestHandler(request, response);
  }
}

/**
 * Serves /.well-known/openid-configuration, /authorize, /token and /jwks.
 * @returns {Promise<{ url: string, close: () => Promise<void> }>}
 */
export async function startOpenIdProvider({ host, port }) {
  const issuer = new OAuth2Issuer();
  await issuer.keys.generate('RS256');
  const service = new OAuth2Service(issuer);
  applyLoginsToCodeFlow(service);

  const server = createServer((request, response) => handleRequest(service, request, response));
  await once(server.listen(port, host), 'listening');
  issuer.url = `http://${host}:${server.address().port}`;
  return {
    url: issuer.url,
    async close() {
      // A browser keeps spare connections open, which would hold close() up.
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
