import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { promisify } from 'node:util';

import { createApiClient, type ApiClient } from '@/api/client';
import { createConnectivity } from '@/api/connectivity';
import { createTransport } from '@/api/transport';
import type { Me } from '@/api/types';
import type { Tokens } from '@/auth/credentials';

import { API_DIRECTORY, type Stack } from './stack';

export interface Session {
  me: Me;
  tokens: Tokens;
}

/** A signed-in account, with a client for arranging its data through the API. */
export interface Member extends Session {
  api: ApiClient;
}

export interface MemberOptions {
  displayName?: string;
  isModerator?: boolean;
}

function createClient({ apiUrl }: Stack, accessToken?: string): ApiClient {
  const transport = createTransport({ apiUrl, connectivity: createConnectivity() });
  return createApiClient((request) => transport({ ...request, accessToken }));
}

async function runManagementCommand(stack: Stack, ...args: string[]): Promise<void> {
  await promisify(execFile)('.venv/bin/python', ['manage.py', ...args], {
    cwd: API_DIRECTORY,
    env: { ...process.env, ...stack.serverEnvironment },
  });
}

export function createUniqueHandle(): string {
  return `member_${randomBytes(5).toString('hex')}`;
}

export async function readLatestCode({ inboxUrl }: Stack, email: string): Promise<string> {
  const response = await fetch(`${inboxUrl}/codes?email=${encodeURIComponent(email)}`);
  const [latest] = (await response.json()) as { code: string }[];
  if (!latest) throw new Error(`The inbox has no code for ${email}.`);
  return latest.code;
}

export async function signInMember(stack: Stack, email: string): Promise<Member> {
  const anonymousApi = createClient(stack);
  await anonymousApi.post('/auth/email/request', { body: { email } });
  const code = await readLatestCode(stack, email);
  const tokens = await anonymousApi.post('/auth/email/verify', { body: { email, code } });
  const api = createClient(stack, tokens.accessToken);
  return { me: await api.get('/me'), tokens, api };
}

export async function createOnboardedMember(
  stack: Stack,
  { displayName = 'Test Member', isModerator = false }: MemberOptions = {},
): Promise<Member> {
  const handle = createUniqueHandle();
  const member = await signInMember(stack, `${handle}@example.com`);
  if (isModerator) await runManagementCommand(stack, 'set_moderator', member.me.email);
  return { ...member, me: await member.api.patch('/me', { body: { displayName, handle } }) };
}
