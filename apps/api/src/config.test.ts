import { describe, expect, it } from 'vitest';
import { configSchema, parseConfig } from './config.ts';

function getErrorMessage(environment) {
  try {
    parseConfig(configSchema, environment);
  } catch (error) {
    return error.message;
  }
}

describe('parseConfig', () => {
  it.each([
    'DATABASE_URL',
    'TOKEN_SECRET',
    'SMTP_URL',
    'MAIL_FROM',
    'VISION_MODEL_URL',
    'VISION_MODEL_NAME',
  ])('names the missing %s', (name) => {
    expect(getErrorMessage({})).toContain(`${name} is missing`);
  });

  it.each([
    ['PORT', 'http'],
    ['PORT', '70000'],
    ['VISION_MODEL_URL', 'http://localhost:8000'],
    ['VISION_MODEL_URL', 'http://user:password@localhost:8000/v1'],
    ['TRUSTED_PROXIES', '10.0.0.0/8, proxy.example'],
    ['REPORT_MAIL_TO', 'Reports <reports@example.com>'],
    ['REPORT_MAIL_TO', 'first@example.com, second@example.com'],
    ['VISION_MODEL_EXTRA_BODY', '{'],
    ['VISION_MODEL_CONCURRENCY', '0'],
  ])('names the invalid %s=%s beside the missing settings', (name, value) => {
    expect(getErrorMessage({ [name]: value })).toContain(`${name} must be`);
  });

  it('reads TRUSTED_PROXIES as a list', () => {
    const environment = { TRUSTED_PROXIES: '10.0.0.0/8, ::1' };

    expect(parseConfig(configSchema.pick('TRUSTED_PROXIES'), environment)).toEqual({
      TRUSTED_PROXIES: ['10.0.0.0/8', '::1'],
    });
  });

  it('does not print the value of an invalid setting', () => {
    expect(getErrorMessage({ DATABASE_URL: 'mysql://user:secret-password@host' })).not.toContain(
      'secret-password',
    );
  });
});
