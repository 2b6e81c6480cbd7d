export { type Course, planCourse } from './course';
export type { Cue, Turn } from './cues';
export * from './guidance';
export * from './phrases';
export * from './simulation';
