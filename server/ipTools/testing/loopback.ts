import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import packet, { type Answer } from 'dns-packet';

const NO_SUCH_NAME = 3;

/** An alias is followed, as a recursive resolver does. */
function answersFor(zone: Answer[], name: string, type: string): Answer[] {
  return zone.flatMap((record) => {
    if (record.name !== name) return [];
    if (record.type === type) return [record];
    return record.type === 'CNAME' ? [record, ...answersFor(zone, record.data, type)] : [];
  });
}

/** A DNS server that knows these records and forwards nothing. */
export async function startDnsServer(zone: Answer[]) {
  const socket = createSocket('udp4');
  const asked: string[] = [];
  socket.on('message', (message, from) => {
    const { id, questions = [] } = packet.decode(message);
    const { name, type } = questions[0]!;
    asked.push(`${type} ${name}`);
    const named = zone.filter((record) => record.name === name);
    const flags = packet.RECURSION_AVAILABLE | (named.length > 0 ? 0 : NO_SUCH_NAME);
    const answers = answersFor(zone, name, type);
    const reply = packet.encode({ type: 'response', id, flags, questions, answers });
    socket.send(reply, from.port, from.address);
  });
  await once(socket.bind(0, '127.0.0.1'), 'listening');
  return { address: `127.0.0.1:${socket.address().port}`, asked, stop: () => void socket.close() };
}

export async function openPort() {
  const server = createServer((socket) => socket.destroy());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { port: (server.address() as AddressInfo).port, stop: () => void server.close() };
}
