import type { ReactNode } from 'react';

export function DiaryScreen(): ReactNode {
  return null;
}
