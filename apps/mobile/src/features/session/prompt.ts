import type { User } from '@switchback/api';
import { create } from 'zustand';
import { useSession } from './session';

interface Prompt {
  title: string;
  then?: ((member: User) => void) | undefined;
}

export const useSignInPrompt = create<{ prompt: Prompt | null }>(() => ({ prompt: null }));

export function promptSignIn(title = 'Sign in', then?: Prompt['then']): void {
  useSignInPrompt.setState({ prompt: { title, then } });
}

/** Does a member's action. A guest is asked to sign in "to {purpose}", and then it is done. */
export function asMember(purpose: string, action: (member: User) => void): void {
  const { member } = useSession.getState();
  if (member) action(member);
  else promptSignIn(`Sign in to ${purpose}`, action);
}
