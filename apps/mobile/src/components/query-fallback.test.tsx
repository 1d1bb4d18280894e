import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from '../i18n/create-i18n.ts';
import { AppError } from '../services/app-error.ts';
import { QueryFallback } from './query-fallback.tsx';

it.each([
  ['internalError', 1],
  ['notFound', 0],
])('after %s shows %d retry buttons', (code, expectedCount) => {
  const query = { error: new AppError(code, 'Failed'), isPaused: false, refetch: jest.fn() };

  render(
    <I18nextProvider i18n={createI18n('en')}>
      <QueryFallback query={query} />
    </I18nextProvider>,
  );

  expect(screen.queryAllByRole('button', { name: 'Try again' })).toHaveLength(expectedCount);
});
