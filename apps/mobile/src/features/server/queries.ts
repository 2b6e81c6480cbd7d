import { type Meta, UnreachableError } from '@switchback/api';
import { QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { readDocument, writeDocument } from '@/platform/documents';
import { openApi, useConnection } from './connection';

export const queryClient = new QueryClient({
  defaultOptions: {
    // Queries have answers without a connection too, and all run again when it returns.
    queries: { networkMode: 'always', retry: false, staleTime: 30_000 },
    mutations: { networkMode: 'always' },
  },
});

/** The server's answer or, when there is none to be had, what the phone knows. */
export async function serverOrLocal<Value>(
  fromServer: () => Promise<Value>,
  fromPhone: () => Promise<Value | undefined>,
): Promise<Value> {
  // Once the server is known to be away, nobody should wait for a request to time out.
  const known = useConnection.getState().online ? undefined : await fromPhone();
  if (known !== undefined) return known;
  try {
    return await fromServer();
  } catch (error) {
    const local = error instanceof UnreachableError ? await fromPhone() : undefined;
    if (local === undefined) throw error;
    return local;
  }
}

/** A copy that could not be kept for later is no reason to withhold the answer now. */
export function keepCopy(saving: Promise<void>): void {
  saving.catch(() => undefined);
}

export function remembered<Value>(key: string, fromServer: () => Promise<Value>): Promise<Value> {
  return serverOrLocal(
    async () => {
      const value = await fromServer();
      keepCopy(writeDocument(key, value));
      return value;
    },
    () => readDocument<Value>(key),
  );
}

export function useMeta(): UseQueryResult<Meta> {
  return useQuery({ queryKey: ['meta'], queryFn: () => remembered('meta', () => openApi.getMeta()) });
}
