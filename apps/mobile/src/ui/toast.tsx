import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { Text } from './text';
import { FLOATING, RADIUS, SPACE, useColours } from './theme';

const SHOWN_MS = 4500;

const useToast = create<{ text: string | null }>(() => ({ text: null }));
let timer: ReturnType<typeof setTimeout> | undefined;

export function toast(text: string): void {
  useToast.setState({ text });
  clearTimeout(timer);
  timer = setTimeout(() => useToast.setState({ text: null }), SHOWN_MS);
}

/** Lets work that nobody waits for run on, and tells the user if it fails. */
export function attempt(work: Promise<unknown>): void {
  work.catch((error: unknown) =>
    toast(error instanceof Error ? error.message : 'That did not work. Try again.'),
  );
}

export function ToastHost(): ReactNode {
  const { text } = useToast();
  const { ink } = useColours();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      role="status"
      aria-live="polite"
      style={{
        position: 'absolute',
        left: SPACE.l,
        right: SPACE.l,
        bottom: bottom + 96,
        alignItems: 'center',
        pointerEvents: 'none',
      }}
    >
      {text && (
        <Text
          kind="strong"
          colour="ground"
          style={{ ...FLOATING, padding: SPACE.m, borderRadius: RADIUS.control, backgroundColor: ink }}
        >
          {text}
        </Text>
      )}
    </View>
  );
}
