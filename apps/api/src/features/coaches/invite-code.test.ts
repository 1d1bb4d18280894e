import { describe, expect, it } from 'vitest';
import { findInviteCode } from './invite-code.ts';

describe('findInviteCode', () => {
  it.each([
    'KMRW-482-915',
    'kmrw482915',
    ' k m r w  48 29 15\n',
    'KMRW–482‑915',
    '[10.07.27, 12:00] Enter my invite code in the app: KMRW-482-915. Valid until 17 July.',
  ])('reads %j', (text) => {
    expect(findInviteCode(text)).toBe('KMRW-482-915');
  });

  it.each(['', 'KMRW-482-91', '482-915'])('finds no code in %j', (text) => {
    expect(findInviteCode(text)).toBeUndefined();
  });
});
