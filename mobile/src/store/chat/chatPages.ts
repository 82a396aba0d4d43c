import type { ChatMessage } from '@dayfern/core/domain/chatMessage';
import type { LocalDatabase } from '../storage/localDatabase';

/** One stored value. Page 0 is the oldest, so an append rewrites only the last page. */
export type ChatPage = { index: number; messages: readonly ChatMessage[] };

const PAGE_SIZE = 20;
const PAGE_COUNT_KEY = 'chat/pageCount';

function getPageKey(index: number): string {
  return `chat/${index}`;
}

function countStoredPages(newestPages: readonly ChatPage[]): number {
  const lastPage = newestPages.at(-1);
  return lastPage ? lastPage.index + 1 : 0;
}

async function readPageMessages(
  database: LocalDatabase,
  index: number,
): Promise<ChatMessage[] | undefined> {
  const [messages] = await database.readValues<ChatMessage[]>([getPageKey(index)]);
  return messages;
}

/** If the stored count is missing or damaged, the pages are counted instead. */
async function readPageCount(database: LocalDatabase): Promise<number> {
  const [storedCount] = await database.readValues<number>([PAGE_COUNT_KEY]);
  if (storedCount !== undefined) return storedCount;

  let pageCount = 0;
  while (await readPageMessages(database, pageCount)) pageCount += 1;
  return pageCount;
}

/**
 * Reads backwards from the exclusive `endIndex`, by default the page count, until it has PAGE_SIZE
 * messages. A page that is missing after an interrupted write counts as empty.
 */
export async function readOlderPages(
  database: LocalDatabase,
  endIndex: number | undefined,
): Promise<ChatPage[]> {
  const pages: ChatPage[] = [];
  let index = endIndex ?? (await readPageCount(database));
  let messageCount = 0;
  while (index > 0 && messageCount < PAGE_SIZE) {
    index -= 1;
    const messages = (await readPageMessages(database, index)) ?? [];
    pages.unshift({ index, messages });
    messageCount += messages.length;
  }
  return pages;
}

export function writePage(database: LocalDatabase, { index, messages }: ChatPage): void {
  database.writeValue(getPageKey(index), messages);
}

/** Stores `message` after the last of `newestPages`, and returns the updated pages. */
export function appendToPages(
  database: LocalDatabase,
  newestPages: readonly ChatPage[],
  message: ChatMessage,
): ChatPage[] {
  const lastPage = newestPages.at(-1);
  if (lastPage && lastPage.messages.length < PAGE_SIZE) {
    const extendedPage = { ...lastPage, messages: [...lastPage.messages, message] };
    writePage(database, extendedPage);
    return [...newestPages.slice(0, -1), extendedPage];
  }

  const newPage = { index: countStoredPages(newestPages), messages: [message] };
  // The count is written first, so that no stored page is ever beyond the reach of removePages.
  database.writeValue(PAGE_COUNT_KEY, newPage.index + 1);
  writePage(database, newPage);
  return [...newestPages, newPage];
}

/** Removes `newestPages` and every page before them. */
export function removePages(database: LocalDatabase, newestPages: readonly ChatPage[]): void {
  const pageCount = countStoredPages(newestPages);
  database.removeValues(Array.from({ length: pageCount }, (_, index) => getPageKey(index)));
  database.removeValues([PAGE_COUNT_KEY]);
}
