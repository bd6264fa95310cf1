import { randomUUID } from 'node:crypto';
import { LIMITS } from '@/core/limits';
import { getPersonalBoardId } from '@/core/tasks/boards';
import { buildPng, HTML_BYTES, PDF_BYTES, uploadFile } from '@/test/support/attachments';
import { addBusinessExpense, createStudio } from '@/test/support/business';
import { addExpense, addPayment, createGroup } from '@/test/support/groups';
import { startTestServer } from '@/test/support/testServer';

const TYPE_REFUSAL = { status: 415, body: { message: 'Only photos, PDFs and office documents can be attached' } };

let server, ana, ben, outsider, group, parent;

beforeAll(async () => {
  server = await startTestServer();
  ana = await server.signUp('Ana');
  ben = await server.signUp('Ben');
  outsider = await server.signUp('Olga');
});
beforeEach(async () => {
  group = await createGroup(ana, [ben]);
  parent = { parentType: 'expense', parentId: await addExpense(ana, group, { amount: 6_000 }) };
});
afterAll(() => server.stop());

function padTo(bytes, length) {
  return Buffer.concat([bytes], length);
}

function buildCompoundFile(streamName) {
  const header = padTo(Buffer.from('d0cf11e0a1b11ae1', 'hex'), 512);
  return Buffer.concat([header, padTo(Buffer.from(streamName, 'utf16le'), 512)]);
}

/** Returns a ZIP archive with one stored entry and no central directory. */
function buildZip(entryName, content) {
  const header = padTo(Buffer.from('504b0304', 'hex'), 30);
  header.writeUInt32LE(content.length, 18);
  header.writeUInt32LE(content.length, 22);
  header.writeUInt16LE(entryName.length, 26);
  return Buffer.concat([header, Buffer.from(entryName), Buffer.from(content)]);
}

function selectContentRows(attachmentId) {
  return server.queryRows('select 1 from attachment_contents where attachment_id = $1', [attachmentId]);
}

async function addPersonalTask() {
  const id = randomUUID();
  await ana.runCommand('task.create', { id, boardId: getPersonalBoardId(ana.id), title: 'File taxes' });
  return { parentType: 'task', parentId: id };
}

describe('POST /attachments', () => {
  test('returns the id, key, type and size', async () => {
    const { body } = await uploadFile(ana, parent);
    expect(body).toEqual({
      id: expect.any(String),
      fileKey: expect.any(String),
      mime: 'image/png',
      sizeBytes: buildPng().length,
    });
  });

  test('syncs the record to the other members', async () => {
    const { body } = await uploadFile(ana, parent);
    expect((await ben.pullView()).get('attachment', body.id)).toMatchObject({ ...parent, fileName: 'receipt.png' });
  });

  test('stores one attachment for concurrent uploads with one id', async () => {
    const upload = { ...parent, id: randomUUID() };
    const responses = await Promise.all([uploadFile(ana, upload), uploadFile(ana, upload), uploadFile(ana, upload)]);
    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
    expect((await ana.pullView()).list('attachment', 'parentId', parent.parentId)).toHaveLength(1);
  });

  test('keeps the first bytes when an id is repeated', async () => {
    const id = randomUUID();
    await uploadFile(ana, { ...parent, id });
    await uploadFile(ana, { ...parent, id, bytes: PDF_BYTES });
    expect((await ana.sendRequest(`/attachments/${id}`)).body).toEqual(buildPng());
  });

  test("refuses the id of another member's attachment", async () => {
    const { body } = await uploadFile(ana, parent);
    expect((await uploadFile(ben, { ...parent, id: body.id })).status).toBe(409);
  });

  test('takes the type and the extension from the content', async () => {
    const { body } = await uploadFile(ana, { ...parent, name: 'scan.html', type: 'text/html' });
    expect((await ana.pullView()).get('attachment', body.id)).toMatchObject({
      mime: 'image/png',
      fileName: 'scan.png',
    });
  });

  test('prefers the fileName field to the name of the part', async () => {
    const { body } = await uploadFile(ana, { ...parent, fileName: 'Café.png' });
    expect((await ana.pullView()).get('attachment', body.id).fileName).toBe('Café.png');
  });

  const DOCX_MIME = 'application/vnd.openxmlformats-officedocument.wordprocessingml.document';
  const ODS_MIME = 'application/vnd.oasis.opendocument.spreadsheet';
  test.each([
    ['application/pdf', PDF_BYTES],
    ['application/msword', buildCompoundFile('WordDocument')],
    ['application/vnd.ms-excel', buildCompoundFile('Workbook')],
    [DOCX_MIME, buildZip('[Content_Types].xml', `<Override ContentType="${DOCX_MIME}.main+xml"/>`)],
    [ODS_MIME, buildZip('mimetype', ODS_MIME)],
  ])('accepts %s', async (mime, bytes) => {
    expect((await uploadFile(ana, { ...parent, bytes })).body.mime).toBe(mime);
  });

  test.each([
    ['HTML', HTML_BYTES],
    ['SVG', Buffer.from('<?xml version="1.0"?><svg xmlns="http://www.w3.org/2000/svg"/>')],
    ['a ZIP archive', buildZip('notes.txt', 'notes')],
    ['a compound file that is not an office document', buildCompoundFile('Installer')],
  ])('refuses %s named as an image', async (_description, bytes) => {
    expect(await uploadFile(ana, { ...parent, bytes })).toMatchObject(TYPE_REFUSAL);
  });

  test('accepts a file of exactly 10 MB', async () => {
    expect((await uploadFile(ana, { ...parent, bytes: padTo(PDF_BYTES, LIMITS.attachmentBytes) })).status).toBe(200);
  });

  test('refuses a file one byte above 10 MB', async () => {
    const response = await uploadFile(ana, { ...parent, bytes: padTo(PDF_BYTES, LIMITS.attachmentBytes + 1) });
    expect(response).toMatchObject({ status: 413, body: { message: 'This file is larger than 10 MB' } });
  });

  test('refuses an empty file', async () => {
    const response = await uploadFile(ana, { ...parent, bytes: Buffer.alloc(0) });
    expect(response).toMatchObject({ status: 400, body: { message: 'This file is empty' } });
  });

  test('refuses an unknown parentType', async () => {
    expect((await uploadFile(ana, { ...parent, parentType: 'account' })).status).toBe(400);
  });

  test('refuses a parent that does not exist', async () => {
    expect((await uploadFile(ana, { ...parent, parentId: randomUUID() })).status).toBe(404);
  });

  test('refuses a viewer', async () => {
    await ana.runCommand('membership.setRole', { id: group.memberIds.Ben, role: 'viewer' });
    expect((await uploadFile(ben, parent)).status).toBe(403);
  });

  test('stores no bytes for a refused upload', async () => {
    const id = randomUUID();
    expect((await uploadFile(outsider, { ...parent, id })).status).toBe(403);
    expect(await selectContentRows(id)).toEqual([]);
  });

  test("accepts a former member's proof of their own payment", async () => {
    await ana.runCommand('membership.remove', { id: group.memberIds.Ben });
    const parentId = await addPayment(ben, group, { from: 'Ben', to: 'Ana', amount: 3_000 });
    const { body } = await uploadFile(ben, { parentType: 'payment', parentId });
    expect((await ben.pullView()).get('attachment', body.id)).toBeDefined();
  });

  test('accepts the receipt of a business expense', async () => {
    const studio = await createStudio(server);
    const parentId = await addBusinessExpense(studio);
    expect((await uploadFile(studio.member, { parentType: 'businessExpense', parentId })).status).toBe(200);
  });
});

describe('GET /attachments/:id', () => {
  async function uploadAndGetPath(fields = parent) {
    return `/attachments/${(await uploadFile(ana, fields)).body.id}`;
  }

  test('returns the bytes to a viewer', async () => {
    await ana.runCommand('membership.setRole', { id: group.memberIds.Ben, role: 'viewer' });
    expect((await ben.sendRequest(await uploadAndGetPath())).body).toEqual(buildPng());
  });

  test('serves the file as a download that cannot run', async () => {
    const { headers } = await ana.sendRequest(await uploadAndGetPath({ ...parent, fileName: "Ana's café.png" }));
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'image/png',
      'content-disposition': "attachment; filename*=UTF-8''Ana%27s%20caf%C3%A9.png",
      'content-security-policy': "default-src 'none'; sandbox",
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
    });
  });

  test('refuses a signed-out request', async () => {
    expect((await server.sendRequest(await uploadAndGetPath())).status).toBe(401);
  });

  test('refuses a user outside the group', async () => {
    expect((await outsider.sendRequest(await uploadAndGetPath())).status).toBe(403);
  });

  test("refuses the file of another user's personal task", async () => {
    expect((await ben.sendRequest(await uploadAndGetPath(await addPersonalTask()))).status).toBe(403);
  });

  test('serves a former member the receipt of an expense that involves them', async () => {
    await ana.runCommand('membership.remove', { id: group.memberIds.Ben });
    expect((await ben.sendRequest(await uploadAndGetPath())).status).toBe(200);
  });

  test('refuses a former member the receipt of any other expense', async () => {
    const parentId = await addExpense(ana, group, { amount: 900, split: ['Ana'] });
    await ana.runCommand('membership.remove', { id: group.memberIds.Ben });
    expect((await ben.sendRequest(await uploadAndGetPath({ ...parent, parentId }))).status).toBe(403);
  });

  test('answers 404 for an unknown id', async () => {
    expect((await ana.sendRequest(`/attachments/${randomUUID()}`)).status).toBe(404);
  });
});

describe('the stored bytes', () => {
  test('are deleted with the attachment', async () => {
    const { body } = await uploadFile(ana, parent);
    expect(await selectContentRows(body.id)).toHaveLength(1);
    await ana.runCommand('attachment.delete', { id: body.id });
    expect(await selectContentRows(body.id)).toEqual([]);
  });

  test('are deleted with the parent', async () => {
    const task = await addPersonalTask();
    const { body } = await uploadFile(ana, task);
    expect(await selectContentRows(body.id)).toHaveLength(1);
    await ana.runCommand('task.delete', { id: task.parentId });
    expect(await selectContentRows(body.id)).toEqual([]);
  });
});
