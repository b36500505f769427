import type { ReactNode } from 'react';

import { useHomeStore, useLayoutStore } from '../../../stores/StoresContext';
import { PageView, type PageViewProps } from './PageView';

/** Mounts the current page and its two neighbors. */
export function Pager(props: Omit<PageViewProps, 'page' | 'isCurrent'>): ReactNode {
  const pages = useLayoutStore((state) => state.layout.pages);
  const pageIndex = useHomeStore((state) => state.pageIndex);
  return pages
    .filter((page) => Math.abs(page.index - pageIndex) <= 1)
    .map((page) => (
      <PageView key={page.id} {...props} page={page} isCurrent={page.index === pageIndex} />
    ));
}
