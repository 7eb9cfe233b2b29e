import {createServer} from 'node:http';
import {text as readText} from 'node:stream/consumers';
import {expect, test} from 'vitest';
import {createSmsGateway} from '../../server/adapters/smsGateway';
import {listenOnLoopback} from '../support/listenOnLoopback';

const SMS = {to: '+819012345678', text: '確認コードは "123456" です。\n&to=0'};

async function startGateway(statusCode = 200) {
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({
      method: request.method,
      headers: request.headers,
      body: await readText(request),
    });
    response.writeHead(statusCode, {location: '/other'}).end('{}');
  });
  return {port: await listenOnLoopback(server), requests};
}

function sendSms(port, overrides = {}, sms = SMS) {
  const settings = {
    url: `http://127.0.0.1:${port}/send`,
    headers: {},
    bodyFormat: 'json',
    numberFormat: 'e164',
    recipientField: 'to',
    textField: 'text',
    extraFields: {},
    timeoutMs: 30_000,
    ...overrides,
  };
  return createSmsGateway(settings).sendSms(sms);
}

test('a message is posted as JSON with the configured headers', async () => {
  const {port, requests} = await startGateway();
  await sendSms(port, {headers: {Authorization: 'Bearer key'}});
  expect(requests).toMatchObject([
    {
      method: 'POST',
      headers: {
        authorization: 'Bearer key',
        'content-type': 'application/json',
      },
      body: JSON.stringify(SMS),
    },
  ]);
});

test('a form gateway gets its own field names and a national number', async () => {
  const {port, requests} = await startGateway();
  await sendSms(port, {
    bodyFormat: 'form',
    numberFormat: 'national',
    recipientField: 'number',
    textField: 'message',
    extraFields: {sender: 'city'},
  });
  expect(Object.fromEntries(new URLSearchParams(requests[0].body))).toEqual({
    sender: 'city',
    number: '09012345678',
    message: SMS.text,
  });
});

test.for(['+447911123456', '+81312345678', 'walker@example.com'])(
  'nothing is sent to %s',
  async to => {
    const {port, requests} = await startGateway();
    await expect(sendSms(port, {}, {...SMS, to})).rejects.toMatchObject({
      code: 'ERECIPIENT',
    });
    expect(requests).toEqual([]);
  },
);

test.for([307, 401, 429, 500])(
  'status %i fails after one request',
  async statusCode => {
    const {port, requests} = await startGateway(statusCode);
    await expect(sendSms(port)).rejects.toMatchObject({
      code: `HTTP_${statusCode}`,
    });
    expect(requests).toHaveLength(1);
  },
);

test('a reset connection fails', async () => {
  const port = await listenOnLoopback(
    createServer(request => request.socket.resetAndDestroy()),
  );
  await expect(sendSms(port)).rejects.toMatchObject({code: 'ECONNECTION'});
});

test('a gateway that never answers times out', async () => {
  const port = await listenOnLoopback(createServer());
  await expect(sendSms(port, {timeoutMs: 50})).rejects.toMatchObject({
    code: 'ETIMEDOUT',
  });
});
