import AsyncStorage from "@react-native-async-storage/async-storage";

import { createTaskQueue } from "@/utils/taskQueue";

/** Increase when the shape of a cached response changes; older caches are then erased. */
const CACHE_VERSION = 1;
const CACHE_KEY_PREFIX = "cache:";
/** Android gives AsyncStorage 6 MB in all and fails to read a row of about 2 MB. */
export const MAX_CACHE_BYTES = 4 * 1024 * 1024;
export const MAX_CHUNK_BYTES = 256 * 1024;

/** The index lists entries from least to most recently written. */
type IndexEntry = { queryKey: string; byteCount: number; isPinned: boolean };

const enqueueTask = createTaskQueue();

/** The index is read, changed and written back, so cache operations must not interleave. */
function runExclusively<Result>(task: () => Promise<Result>) {
  return enqueueTask(CACHE_KEY_PREFIX, task);
}

function getAccountPrefix(userId: string) {
  return `${CACHE_KEY_PREFIX}${CACHE_VERSION}:${userId}:`;
}

/** ASCII has one byte a character, and no chunk boundary can split a surrogate pair. */
function toAsciiJson(value: unknown) {
  return JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, "0")}`,
  );
}

/** Returns the entries that fit the cap, preferring pinned and then recently written ones. */
function selectRetainedEntries(entries: IndexEntry[]) {
  const newestFirst = [...entries].reverse();
  const byPreference = [
    ...newestFirst.filter((entry) => entry.isPinned),
    ...newestFirst.filter((entry) => !entry.isPinned),
  ];
  const retainedEntries = new Set<IndexEntry>();
  let freeByteCount = MAX_CACHE_BYTES;
  for (const entry of byPreference) {
    if (entry.byteCount > freeByteCount) continue;
    freeByteCount -= entry.byteCount;
    retainedEntries.add(entry);
  }
  return entries.filter((entry) => retainedEntries.has(entry));
}

async function removeCacheKeys(shouldRemove: (key: string) => boolean) {
  const keys = await AsyncStorage.getAllKeys();
  await removeKeys(keys.filter((key) => key.startsWith(CACHE_KEY_PREFIX) && shouldRemove(key)));
}

async function removeKeys(keys: string[]) {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

export function eraseQueryCaches({ exceptUserId }: { exceptUserId?: string } = {}) {
  return runExclusively(() =>
    removeCacheKeys((key) => !exceptUserId || !key.startsWith(getAccountPrefix(exceptUserId))),
  );
}

/** Stores one account's query results in bounded AsyncStorage entries. */
export function createQueryStorage(userId: string) {
  const prefix = getAccountPrefix(userId);
  const indexKey = `${prefix}index`;

  function getChunkKeys({ queryKey, byteCount }: IndexEntry) {
    const length = Math.ceil(byteCount / MAX_CHUNK_BYTES);
    return Array.from({ length }, (_value, chunkIndex) => `${prefix}${queryKey}:${chunkIndex}`);
  }

  /** Runs task on the index. Any failure drops the whole cache, which the server can refill. */
  function withIndex<Result>(task: (index: IndexEntry[]) => Promise<Result>) {
    return runExclusively(async () => {
      try {
        return await task(JSON.parse((await AsyncStorage.getItem(indexKey)) ?? "[]"));
      } catch {
        await removeCacheKeys((key) => key.startsWith(prefix));
        return undefined;
      }
    });
  }

  async function replaceIndex(index: IndexEntry[], nextIndex: IndexEntry[]) {
    await removeKeys(index.filter((entry) => !nextIndex.includes(entry)).flatMap(getChunkKeys));
    await AsyncStorage.setItem(indexKey, JSON.stringify(nextIndex));
  }

  return {
    read: (queryKey: string): Promise<unknown> =>
      withIndex(async (index) => {
        const entry = index.find((candidate) => candidate.queryKey === queryKey);
        if (!entry) return undefined;
        const chunks = await AsyncStorage.multiGet(getChunkKeys(entry));
        return JSON.parse(chunks.map(([, chunk]) => chunk ?? "").join(""));
      }),

    write: (queryKey: string, data: unknown, isPinned: boolean) =>
      withIndex(async (index) => {
        const json = toAsciiJson(data);
        const entry = { queryKey, byteCount: json.length, isPinned };
        const otherEntries = index.filter((candidate) => candidate.queryKey !== queryKey);
        const nextIndex = selectRetainedEntries([...otherEntries, entry]);
        await replaceIndex(index, nextIndex);
        if (!nextIndex.includes(entry)) return;
        await AsyncStorage.multiSet(
          getChunkKeys(entry).map((chunkKey, chunkIndex) => [
            chunkKey,
            json.slice(chunkIndex * MAX_CHUNK_BYTES, (chunkIndex + 1) * MAX_CHUNK_BYTES),
          ]),
        );
      }),

    remove: (queryKey: string) =>
      withIndex((index) =>
        replaceIndex(
          index,
          index.filter((entry) => entry.queryKey !== queryKey),
        ),
      ),
  };
}
