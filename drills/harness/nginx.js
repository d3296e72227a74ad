import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
import { userInfo } from 'node:os';
import { join } from 'node:path';
import { startDaemon } from './daemon.js';
import { printedUnder } from './manual.js';
import { freePort } from './postgres.js';

const TEMP_PATHS = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'];

function makeCertificate(folder) {
  const request = 'req -x509 -newkey rsa:2048 -nodes -days 1 -keyout shop.key -out shop.pem';
  const name = '-subj /CN=shop -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', `${request} ${name}`.split(' '), { cwd: folder, stdio: 'ignore' });
  return readFileSync(join(folder, 'shop.pem'));
}

/**
 * nginx with the manual's configuration, before the two `servers`. Only ports and the certificate's
 * folder differ, and it also listens without TLS, at `origin`.
 */
export async function startNginx(parent, servers) {
  const folder = mkdtempSync(join(parent, 'nginx-'));
  const certificate = makeCertificate(folder);
  const [port, tlsPort] = [await freePort(), await freePort()];
  const site = printedUnder('setup.md', 'The proxy', 'nginx')
    .replace(/127\.0\.0\.1:300([01])/g, (_, at) => new URL(servers[at].origin).host)
    .replace('listen 443 ssl;', `listen 127.0.0.1:${tlsPort} ssl; listen 127.0.0.1:${port};`)
    .replaceAll('/etc/ssl/cashback', folder);
  const temporary = TEMP_PATHS.map((name) => `${name}_temp_path ${name};`).join(' ');
  writeFileSync(
    join(folder, 'nginx.conf'),
    `daemon off; pid nginx.pid; user ${userInfo().username}; events {}
    http { access_log off; ${temporary} ${site} }`,
  );
  const stop = await startDaemon('nginx', ['-p', folder, '-c', 'nginx.conf', '-e', 'stderr'], port);
  return { origin: `http://127.0.0.1:${port}`, tlsPort, certificate, stop };
}
