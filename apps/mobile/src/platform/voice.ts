import { setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Vibration } from 'react-native';

/** Lets prompts sound from a locked or silenced phone, over any music. */
export function prepareVoice(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  });
}

export function speak(text: string): void {
  Speech.speak(text, { language: 'en' });
}

export function hush(): void {
  void Speech.stop();
}

export function buzz(): void {
  Vibration.vibrate(800);
}
