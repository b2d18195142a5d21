// Message layout: RFC 1035, section 4.1. SRV record: RFC 2782.

import dgram from 'node:dgram';
import {once} from 'node:events';
import {LOOPBACK_HOST} from '../emulators/constants';
import {createBusyPortError} from '../StartupError';

const HEADER_LENGTH = 12;
const TYPE_AND_CLASS_LENGTH = 4;
const RESPONSE_FLAGS = 0x8180;
const POINTER_TO_QUESTION = 0xc000 | HEADER_LENGTH;
const TYPE_SRV = 33;
const CLASS_INTERNET = 1;
const TTL_WORDS = [0, 60];
const PRIORITY_AND_WEIGHT = [10, 10];

const encodeWords = words =>
  Buffer.from(words.flatMap(word => [word >> 8, word & 0xff]));
const encodeName = name =>
  Buffer.from(
    [...name.split('.'), ''].flatMap(label => [
      label.length,
      ...Buffer.from(label),
    ]),
  );

function createResponse(query, {host, port}) {
  const questionEnd =
    query.indexOf(0, HEADER_LENGTH) + 1 + TYPE_AND_CLASS_LENGTH;
  const recordData = Buffer.concat([
    encodeWords([...PRIORITY_AND_WEIGHT, port]),
    encodeName(host),
  ]);
  return Buffer.concat([
    query.subarray(0, 2),
    // One question, one answer and no other records.
    encodeWords([RESPONSE_FLAGS, 1, 1, 0, 0]),
    query.subarray(HEADER_LENGTH, questionEnd),
    encodeWords([
      POINTER_TO_QUESTION,
      TYPE_SRV,
      CLASS_INTERNET,
      ...TTL_WORDS,
      recordData.length,
    ]),
    recordData,
  ]);
}

/** Answers every query with one SRV record that names `service`. */
export async function startFakeDns({port, service}) {
  const socket = dgram.createSocket('udp4', (query, client) =>
    socket.send(createResponse(query, service), client.port, client.address),
  );
  await once(socket.bind(port, LOOPBACK_HOST), 'listening').catch(error => {
    throw error.code === 'EADDRINUSE' ? createBusyPortError(port) : error;
  });
  return {
    address: `${LOOPBACK_HOST}:${socket.address().port}`,
    stop: () => once(socket.close(), 'close'),
  };
}
