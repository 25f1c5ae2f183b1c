import { useRef, useState } from 'react';

import { useAppMutation, type Mutation } from '@/lib/query';

import { assertWithinLimits, getTotalBytes, MAX_PAGE_COUNT } from './page-rules';
import { pickFiles, readPage, type Page, type PageSource } from './pick-pages';

export interface PageList {
  pages: Page[];
  /** Files before the first refused one are kept. */
  addPages: Mutation<void, PageSource>;
  movePage(fromIndex: number, toIndex: number): void;
  removePage(pageIndex: number): void;
}

/** The first page that is added goes to `replacementIndex`, and every other one to the end. */
export function usePages(
  initialPages: Page[] = [],
  replacementIndex: number | null = null,
): PageList {
  const [pages, setPages] = useState(initialPages);
  const nextInsertionIndex = useRef(replacementIndex);

  function insertPage(page: Page): void {
    const index = nextInsertionIndex.current ?? Infinity;
    nextInsertionIndex.current = null;
    setPages((currentPages) => [
      ...currentPages.slice(0, index),
      page,
      ...currentPages.slice(index),
    ]);
  }

  const addPages = useAppMutation(
    async ({ device }, source: PageSource) => {
      let totalBytes = getTotalBytes(pages);
      const pickedFiles = await pickFiles(source, MAX_PAGE_COUNT - pages.length);
      for (const [pickedIndex, pickedFile] of pickedFiles.entries()) {
        const page = await readPage(device.files, pickedFile);
        totalBytes += page.bytes.length;
        assertWithinLimits(pages.length + pickedIndex + 1, totalBytes);
        insertPage(page);
      }
    },
    { isErrorInline: true },
  );

  return {
    pages,
    addPages,
    movePage(fromIndex, toIndex) {
      const reorderedPages = [...pages];
      reorderedPages.splice(toIndex, 0, ...reorderedPages.splice(fromIndex, 1));
      setPages(reorderedPages);
    },
    removePage(pageIndex) {
      setPages(pages.filter((_, index) => index !== pageIndex));
      addPages.reset();
    },
  };
}
