/** A local OpenID Connect provider that signs in whoever fills in its form. Takes the port. */
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { OAuth2Issuer, OAuth2Service } from 'oauth2-mock-server';

import { LOOPBACK_ADDRESS } from '../scripts/standIns';

const port = Number(process.argv[2]);
const loginPage = readFileSync(path.join(__dirname, 'login.html'));

const issuer = new OAuth2Issuer();
issuer.url = `http://${LOOPBACK_ADDRESS}:${port}`;
const service = new OAuth2Service(issuer);

/** The typed claims, by authorization code, which also serves as the access token. */
const profiles = new Map<unknown, object>();

service.on('beforeAuthorizeRedirect', ({ url }, request) => {
  const form = new URL(request.url ?? '', issuer.url).searchParams;
  profiles.set(url.searchParams.get('code'), {
    sub: form.get('email'),
    email: form.get('email'),
    email_verified: form.has('verified'),
    name: form.get('name'),
  });
});
service.on('beforeResponse', (response, request) => {
  // Signed tokens issued in the same second are identical, so they cannot name a profile.
  response.body = { access_token: request.body.code, token_type: 'Bearer' };
});
service.on('beforeUserinfo', (response, request) => {
  response.body = { ...profiles.get(request.headers.authorization?.replace('Bearer ', '')) };
});

const server = createServer((request, response) => {
  if (!request.url?.startsWith('/login?')) return service.requestHandler(request, response);
  response.writeHead(200, { 'Content-Type': 'text/html; charset=utf-8' }).end(loginPage);
});
void issuer.keys.generate('RS256').then(() => server.listen(port, LOOPBACK_ADDRESS));
