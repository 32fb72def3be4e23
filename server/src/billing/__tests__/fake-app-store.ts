import { generateKeyPairSync } from 'node:crypto';

import { SignJWT } from 'jose';
import { KJUR } from 'jsrsasign';

const AUTHORITY = { extname: 'basicConstraints', cA: true };
const appleMark = (oid) => ({ extname: oid, extn: { null: '' } });

function certify(name, ext, issuer) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const signer = issuer ?? { name, privateKey };
  const certificate = new KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    issuer: { str: `/CN=${signer.name}` },
    subject: { str: `/CN=${name}` },
    notbefore: '200101000000Z',
    notafter: '490101000000Z',
    sbjpubkey: publicKey.export({ type: 'spki', format: 'pem' }),
    ext,
    sigalg: 'SHA256withECDSA',
    cakey: signer.privateKey.export({ type: 'pkcs8', format: 'pem' }),
  });
  return { name, privateKey, der: Buffer.from(certificate.getEncodedHex(), 'hex') };
}

/** Signs as the App Store does, under a root of its own. */
export function fakeAppStore() {
  const root = certify('root', [AUTHORITY]);
  const intermediate = certify('intermediate', [AUTHORITY, appleMark('1.2.840.113635.100.6.2.1')], root);
  const leaf = certify('leaf', [appleMark('1.2.840.113635.100.6.11.1')], intermediate);
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));
  return {
    root: root.der,
    sign: (payload) => new SignJWT(payload).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.privateKey),
  };
}
