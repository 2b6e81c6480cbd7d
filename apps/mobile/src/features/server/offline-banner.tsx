import type { ReactNode } from 'react';
import { Banner } from '@/ui';
import { useConnection } from './connection';

export function OfflineBanner({ text }: { text: string }): ReactNode {
  return useConnection().online ? null : <Banner icon="offline" text={`You're offline. ${text}`} />;
}
